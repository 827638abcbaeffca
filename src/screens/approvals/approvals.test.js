import { screen } from "@testing-library/react-native";
import { applyAs } from "../../../testing/applications";
import { press, signIn, startApp, type } from "../../../testing/native/app";

test("an approver rejects with a comment, then saves and deletes a draft", async () => {
  const { standIn } = await startApp();
  const staff = await standIn.signIn("sakura", "staff");
  const { id } = await applyAs(staff);
  await signIn("sakura", "approver");
  await press(/^Approvals/, "tab");
  await press(/タクシー代/);
  await press("Reject");
  await press("Confirm");
  expect(
    await screen.findByText("Enter a comment to reject."),
  ).toBeOnTheScreen();
  await type("Comment", "領収書がありません");
  await press("Confirm");
  expect(
    await screen.findByText("Rejected: 経費精算, 試野 健"),
  ).toBeOnTheScreen();
  expect(await staff.get(`/applications/${id}`)).toMatchObject({
    status: "rejected",
    actions: [{ comment: "領収書がありません" }],
  });

  await press("Back");
  await press("New application");
  await press("経費精算");
  await type("金額", "￥９８０");
  await press("Save draft");
  await press("980円");
  await press("Delete draft");
  await press("Delete");
  expect(await screen.findByText("No applications")).toBeOnTheScreen();
});
