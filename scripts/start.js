import "./build-web.js";
import "./stand-in.js";
