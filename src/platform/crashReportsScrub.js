const CODE = /^[a-z_]{1,40}$/;
const SCREEN = /^[A-Z][A-Za-z]{0,39}$/;
// The bundle's folder is left out: on iOS it names the installation.
const FRAME =
  /^\s*at ([\w$.?]+) \(.*?(index\.android\.bundle|main\.jsbundle):(\d+):(\d+)\)$/;

export const safeScreen = (name) => (SCREEN.test(name) ? name : "Unknown");

function positionsOf(error) {
  if (!(error instanceof Error)) return [];
  // The stack starts with the message, whose own lines could pass for frames.
  return String(error.stack)
    .replace(`: ${error.message}`, "")
    .split("\n")
    .slice(1)
    .map((line) => FRAME.exec(line))
    .filter(Boolean)
    .map(
      ([, name, file, line, column]) => `${name} (${file}:${line}:${column})`,
    );
}

// A new error of a code and code positions. Nothing else of the original is copied.
export function scrubbed(code, error = new Error()) {
  const safe = new Error(CODE.test(code) ? code : "unknown");
  safe.stack = [`Error: ${safe.message}`, ...positionsOf(error)].join(
    "\n    at ",
  );
  return safe;
}
