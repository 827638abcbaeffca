import { storeApplication } from "../../libs/approvals/copies";
import { useCache, useConnection, useMe } from "../useConnection";
import { useWrite } from "../useWrite";

// As useWrite. After a failure, `failure` is the code to word, and the true state is fetched whatever went wrong.
export function useApplicationWrite(options) {
  const me = useMe();
  const cache = useCache();
  const connection = useConnection();
  const write = useWrite({
    roots: ["application"],
    module: "approvals",
    store: (client, application) => storeApplication(client, me, application),
    ...options,
  });

  async function run(input) {
    const wasSent = connection.isOnline();
    const outcome = await write.run(input);
    if (!outcome.error) return outcome;
    if (wasSent) cache.refresh("application", "dashboard");
    const { code } = outcome.error;
    return {
      ...outcome,
      failure: wasSent && code === "network" ? "unanswered" : code,
    };
  }

  return { run, busy: write.busy };
}
