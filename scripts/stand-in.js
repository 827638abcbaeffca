import { install } from "./setUp.js";

install();
const { runStandIn } = await import("../stand-in/command.js");
await runStandIn(process.argv.slice(2));
