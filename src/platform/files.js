import * as fileStore from "./fileStore";
import { shrinkPhoto } from "./photos";
import { pickedBeforeLaunch, pickFiles } from "./pickers";

// Each is a function of its own, so that no native module loads before it is needed.
export const files = {
  pick: async (source, options) => {
    await fileStore.sweepLeftovers();
    return pickFiles(source, options);
  },
  pickedBeforeLaunch: () => pickedBeforeLaunch(),
  shrinkPhoto: (picked, edge) => shrinkPhoto(picked, edge),
  measure: (picked) => fileStore.measure(picked),
  release: (picked) => fileStore.release(picked),
  hold: (code, name, picked) => fileStore.hold(code, name, picked),
  findHeld: (code, name) => fileStore.findHeld(code, name),
  dropHeld: (code, except) => fileStore.dropHeld(code, except),
  formOf(fields, picked) {
    const form = new FormData();
    for (const [name, value] of fields) form.append(name, value);
    form.append("file", fileStore.partOf(picked));
    return form;
  },
  download: (transfer) => fileStore.download(transfer),
  keepPicked: (code, file, picked) => fileStore.keepPicked(code, file, picked),
  find: (code, file) => fileStore.find(code, file),
  open: (code, file) => fileStore.open(code, file),
  remove: (code, id) => fileStore.remove(code, id),
  wipe: (code) => fileStore.wipe(code),
};
