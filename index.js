import { registerRootComponent } from "expo";
import App from "./App";
import { startCrashReports } from "./src/platform/crashReports";

startCrashReports();
registerRootComponent(App);
