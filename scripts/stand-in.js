import { install } from "./setUp.js";

install();
await import("./try-out.js");
