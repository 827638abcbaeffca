import { spawn } from "node:child_process";
import { EXPO_CLI, EXPO_SETTINGS, install, ROOT } from "./setUp.js";

install();
const [command, ...options] = process.argv.slice(2);
const { runStandIn } = await import("../stand-in/command.js");
// A phone reaches the stand-in over the local network, as it reaches the bundler.
const standIn = process.env.EXPO_PUBLIC_API_URL
  ? null
  : await runStandIn(["--host", "0.0.0.0"], { portIsFixed: true });

spawn(process.execPath, [EXPO_CLI, command, ...options], {
  cwd: ROOT,
  stdio: "inherit",
  env: { ...process.env, ...EXPO_SETTINGS },
}).on("exit", async (status) => {
  await standIn?.close();
  process.exit(status ?? 0);
});
