#!/usr/bin/env node
import { requireNode } from "./setUp.js";

requireNode();
const { runStandIn } = await import("../stand-in/command.js");
await runStandIn(process.argv.slice(2));
