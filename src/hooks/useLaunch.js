import { useEffect, useState } from "react";
import { openWorkspace } from "../libs/workspace";
import { claimStorage } from "../platform/shell";
import { openStore } from "../redux/store";

let storageClaim;

async function launch(device, onWaiting) {
  await (storageClaim ??= claimStorage(onWaiting));
  const workspace = await openWorkspace(device);
  try {
    return { workspace, store: await openStore(workspace) };
  } catch (error) {
    workspace.close();
    throw error;
  }
}

export function useLaunch(device) {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    const launching = launch(device, () => setOutcome({ waitingForTab: true }));
    launching.then(setOutcome, (error) => {
      device.report("launch_failed", error);
      setOutcome({ error });
    });
    return () =>
      void launching.then(
        ({ workspace }) => workspace.close(),
        () => {},
      );
  }, [device, attempt]);

  return { ...outcome, retry: () => setAttempt(attempt + 1) };
}
