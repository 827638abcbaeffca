import { alertOfFrame, registerDevice } from "../../api/notifications.js";
import { createErrand } from "../errand.js";
import { notificationListQuery } from "./queries.js";
import { openReadMarks } from "./readMarks.js";

function createRegistration(connection) {
  const { push } = connection.device;
  let registered;
  return createErrand(connection, async () => {
    if (connection.isDemo) return;
    const token = await push.register();
    if (token === registered) return;
    await registerDevice(connection.request, {
      token,
      platform: push.platform,
    });
    registered = token;
  });
}

async function attach(connection) {
  const marks = await openReadMarks(connection);
  const registration = createRegistration(connection);

  function catchUp() {
    registration.run();
    marks.send();
  }

  return {
    markRead: marks.add,
    unsentMarks: marks.unsent,
    onActivate: marks.show,
    onWake: catchUp,
    onReachable: catchUp,
    onFrame(frame) {
      const alert = alertOfFrame(frame, connection.code);
      if (alert && !connection.isDemo) connection.device.push.deliver(alert);
    },
    onClose() {
      registration.stop();
      marks.stop();
    },
  };
}

export default {
  name: "notifications",
  attach,
  prefetch: (connection, client) =>
    client.prefetchInfiniteQuery(notificationListQuery(connection)),
  wipe: ({ push }, code) =>
    push.dismiss(({ locationCode }) => locationCode === code),
};
