export default {
  name: "packages",
  wipe: (device) => device.webSessions.clear(),
};
