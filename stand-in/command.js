import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { parseArgs } from "node:util";
import { DATABASE_FILE } from "./core/directory.js";
import { readSampleSeed } from "./seed/sample.js";
import { startStandIn } from "./server.js";

const USAGE =
  "Options: [--port 8080] [--host HOST] [--data DIR | --memory] [--seed FILE] [--controls]";

const OPTIONS = {
  port: { type: "string", default: "8080" },
  host: { type: "string" },
  data: { type: "string" },
  memory: { type: "boolean" },
  seed: { type: "string" },
  controls: { type: "boolean" },
  help: { type: "boolean" },
};

function readSeed(file) {
  try {
    return JSON.parse(
      new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(file)),
    );
  } catch (error) {
    throw new Error(
      `${file} could not be read as JSON in UTF-8: ${error.message}`,
    );
  }
}

// The stand-in erases folders of its own making, such as the demo's, so it never moves into one that holds other things.
function isNewFolder(folder) {
  const names = existsSync(folder) ? readdirSync(folder) : [];
  if (names.some((name) => existsSync(join(folder, name, DATABASE_FILE))))
    return false;
  if (names.every((name) => name.startsWith("."))) return true;
  throw new Error(
    `${folder} holds other files. Choose a new or empty folder with --data.`,
  );
}

function printAccounts(seed) {
  console.log(
    '\nEnter the code "demo" to look around, or sign in with a sample account:',
  );
  for (const { code, name, users } of seed.locations) {
    console.log(`\n  ${code}  ${name}`);
    for (const { email, password, role, active } of users) {
      console.log(
        `    ${email.padEnd(28)} ${password}  ${role}${active === false ? " (inactive)" : ""}`,
      );
    }
  }
}

async function serve(args, { portIsFixed }) {
  const { values } = parseArgs({ args, options: OPTIONS });
  if (values.help) return console.log(USAGE);
  if (values.controls && values.host)
    throw new Error(
      "--controls cannot be used with --host: anyone on the network could use them.",
    );
  if (values.memory && values.data)
    throw new Error("Choose either --data or --memory.");
  const port = Number(values.port.normalize("NFKC"));
  if (!Number.isInteger(port) || port < 0 || port > 65535)
    throw new Error("--port takes a number from 0 to 65535.");

  const dataFolder = values.memory
    ? undefined
    : resolve(values.data ?? ".data");
  const sample = readSampleSeed();
  // The sample fills only a new data folder, so that it never undoes what was changed there.
  const isNew = !dataFolder || isNewFolder(dataFolder);
  const seed = values.seed ? readSeed(values.seed) : isNew && sample;
  const standIn = await startStandIn({
    port,
    host: values.host,
    dataFolder,
    seed,
    controls: values.controls,
  }).catch((error) => {
    throw error.code === "EADDRINUSE"
      ? new Error(
          `Port ${port} is in use. Stop what is using it${portIsFixed ? "" : ", or choose another with --port"}.`,
        )
      : error;
  });

  for (const signal of ["SIGINT", "SIGTERM"])
    process.once(signal, () => standIn.close());
  console.log(`Business Cloud is at ${standIn.url}`);
  console.log(
    `This is a local try-out with a stand-in server, not the service. Data: ${dataFolder ?? "in memory"}`,
  );
  if (
    !values.seed &&
    sample.locations.every(({ code }) => standIn.service.directory.find(code))
  )
    printAccounts(sample);
  return standIn;
}

export const runStandIn = (args, options = {}) =>
  serve(args, options).catch((error) => {
    console.error(error.message);
    if (error.code?.startsWith("ERR_PARSE_ARGS")) console.error(USAGE);
    process.exit(1);
  });
