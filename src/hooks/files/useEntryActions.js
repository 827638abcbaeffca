import { useState } from "react";
import {
  changeFile,
  changeFolder,
  createFolder,
  deleteFile,
  deleteFolder,
} from "../../api/files";
import { useT } from "../../assets/locales";
import { keepingExtension } from "../../helpers/fileNames";
import { dropFile, editFolders, storeFile } from "../../libs/files/queries";
import { validate } from "../../rules/fields";
import { mayChangeFile, mayChangeFolder, typedName } from "../../rules/files";
import { useConnection, useMe } from "../useConnection";
import { useDialogWrite } from "../useDialogWrite";
import { useAsk, useToast } from "../useFeedback";
import { useWrite } from "../useWrite";

const ICONS = {
  details: "information-circle-outline",
  showFolder: "folder-open-outline",
  rename: "pencil-outline",
  move: "arrow-redo-outline",
  remove: "trash-outline",
};

const withoutId = (records, id) => records.filter((each) => each.id !== id);

export function actionsFor(entry, me, searching) {
  if (entry.isFolder)
    return mayChangeFolder(me, entry) ? ["rename", "remove"] : [];
  return [
    "details",
    ...(searching ? ["showFolder"] : []),
    ...(mayChangeFile(me, entry) ? ["rename", "move", "remove"] : []),
  ];
}

// The name dialog's state. Its entry is a file, a folder, or a folder with no id yet.
export function useNaming() {
  const [entry, setEntry] = useState(null);
  const write = useDialogWrite({
    module: "files",
    roots: ["file", "folder"],
    send(request, { id, isFolder, parentId, name }) {
      if (!id) return createFolder(request, { name, parentId });
      return (isFolder ? changeFolder : changeFile)(request, id, { name });
    },
    store: (client, saved, { isFolder }) =>
      isFolder
        ? editFolders(client, (folders) => [
            ...withoutId(folders, saved.id),
            saved,
          ])
        : storeFile(client, saved),
  });

  function show(next) {
    write.clear();
    setEntry(next);
  }

  async function submit(typed) {
    const { value, fields } = validate(typedName, typed);
    if (fields) return write.refuse(fields);
    const name = entry.isFolder ? value : keepingExtension(value, entry.name);
    if (name === entry.name || (await write.save({ ...entry, name })))
      show(null);
  }

  return {
    entry,
    error: write.problem,
    busy: write.busy,
    show,
    onChange: () => write.problem && write.clear(),
    onSubmit: submit,
    onClose: () => show(null),
  };
}

export function useMoving() {
  const t = useT();
  const toast = useToast();
  const [file, setFile] = useState(null);
  const write = useWrite({
    queued: true,
    module: "files",
    roots: ["file", "folder"],
    send: (request, { id, folderId }) => changeFile(request, id, { folderId }),
    store: storeFile,
  });

  async function moveTo(folderId, folder) {
    setFile(null);
    // A move that is under way has not changed `file` yet.
    if (folderId === file.folderId && !write.busy) return;
    const { succeeded } = await write.run({ id: file.id, folderId });
    if (succeeded) toast(t("files.moved", { folder }));
  }

  return {
    file,
    show: setFile,
    onChoose: moveTo,
    onClose: () => setFile(null),
  };
}

function useRemoval() {
  const t = useT();
  const ask = useAsk();
  const toast = useToast();
  const { downloads } = useConnection().parts.files;
  const write = useWrite({
    queued: true,
    module: "files",
    roots: ["file", "folder"],
    send: (request, { id, isFolder }) =>
      (isFolder ? deleteFolder : deleteFile)(request, id).catch((error) => {
        if (error.status !== 404) throw error;
      }),
    store(client, result, { id, isFolder }) {
      if (isFolder)
        return editFolders(client, (folders) => withoutId(folders, id));
      dropFile(client, id);
      return downloads.forget(id);
    },
  });
  return async function remove(entry) {
    const words = entry.isFolder ? "files.deleteFolder" : "files.deleteFile";
    const confirmed = await ask({
      danger: true,
      icon: "trash-outline",
      title: t(`${words}.title`),
      message: t(`${words}.message`, { name: entry.name }),
      action: t("common.delete"),
    });
    if (confirmed && (await write.run(entry)).succeeded)
      toast(t("files.deleted"));
  };
}

// Returns offer(entry, handlers), which asks what to do with an entry and does it.
export function useEntryActions(searching) {
  const t = useT();
  const ask = useAsk();
  const me = useMe();
  const remove = useRemoval();
  return async function offer(entry, handlers) {
    const action = await ask({
      title: entry.name,
      options: actionsFor(entry, me, searching).map((value) => ({
        value,
        icon: ICONS[value],
        danger: value === "remove",
        title: t(value === "remove" ? "common.delete" : `files.${value}`),
      })),
    });
    await { ...handlers, remove }[action]?.(entry);
  };
}
