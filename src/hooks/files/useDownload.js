import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { fileQuery, rememberFile } from "../../libs/files/queries";
import { useCache, useConnection, useOnline } from "../useConnection";
import { useToast } from "../useFeedback";
import { useRecord } from "../useServerData";

export const useFile = (id) => useRecord(fileQuery(useConnection(), id));

// {progress} while it downloads, then {uri} or {error}; `open` hands the file to the system, and `view` shows its screen.
export function useDownload(file) {
  const connection = useConnection();
  const cache = useCache();
  const navigation = useNavigation();
  const toast = useToast();
  const { downloads } = connection.parts.files;
  const state = useSyncExternalStore(downloads.subscribe, () =>
    downloads.stateOf(file.id),
  );

  async function open() {
    if (downloads.isLoading(file.id)) return;
    rememberFile(cache.client, file);
    try {
      await downloads.load(file);
      // A slow download must not throw a viewer over whatever the user has moved on to.
      if (connection.cache === cache && navigation.isFocused())
        await downloads.open(file);
    } catch (error) {
      toast.failure(error, "files");
    }
  }

  function view() {
    rememberFile(cache.client, file);
    navigation.navigate("File", { id: file.id });
  }

  return {
    ...state,
    open,
    view,
    load: () => downloads.load(file).catch(() => {}),
    cancel: () => downloads.cancel(file.id),
  };
}

// Loads at once, and again when the connection returns.
// An image that fails to draw may only have been renamed or cleared, so it is looked for once more.
export function useImage(file, onBroken) {
  const download = useDownload(file);
  const online = useOnline();
  const load = useEffectEvent(download.load);
  useEffect(() => void load(), [file.id, file.name, online]);
  return {
    ...download,
    onError: async () => (await download.load())?.isNew === false && onBroken(),
  };
}
