import { until } from "./until.js";

// An alert goes only to an open socket whose session has registered its device.
export const alertsReady = ({ service }, code) =>
  until(() =>
    service.sockets
      .at(code)
      .some(
        ({ sessionId }) =>
          service.directory.find(code).db.find("sessions", sessionId)
            .deviceToken,
      ),
  );

export async function submitExpense(standIn, code, purpose) {
  const staff = await standIn.signIn(code, "staff");
  const { items } = await staff.get("/application-types");
  const { id } = await staff.post("/applications", {
    typeId: items.find(({ name }) => name === "経費精算").id,
    values: { purpose, amount: 1200, date: "2027-01-05" },
  });
  return staff.post(`/applications/${id}/submit`);
}
