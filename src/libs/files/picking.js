const OPEN_CAMERA = "openCamera";

// Android may end the app while the camera is in front, and hands the photo to the next launch.
// A note of which tray it was for is good for that launch only, so it never claims a later photo.
export function createPicking({ store, device: { files } }, uploads) {
  const forgetCamera = () => store.remove(OPEN_CAMERA).catch(() => {});
  let left;
  const read = store.read(OPEN_CAMERA).then(
    (tray) => (left = tray) && forgetCamera(),
    () => {},
  );

  return {
    async pick(source, { group, multiple, ...tray }) {
      const isCamera = source === "camera";
      const options = { ...tray, isOnlyCopy: isCamera };
      if (isCamera)
        store.write(OPEN_CAMERA, { group, options }).catch(() => {});
      try {
        uploads.add(group, await files.pick(source, { multiple }), options);
      } finally {
        if (isCamera) forgetCamera();
      }
    },
    async recover(group) {
      await read;
      if (left?.group !== group) return;
      const { options } = left;
      left = undefined;
      const picks = await files.pickedBeforeLaunch().catch(() => []);
      uploads.add(group, picks, options);
    },
  };
}
