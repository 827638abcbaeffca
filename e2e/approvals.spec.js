import { readSampleSeed } from "../stand-in/seed/sample.js";
import {
  applyAs,
  TAXI,
  withOneApproverTwice,
} from "../testing/applications.js";
import { approvalsOf, startExpenses } from "./approvalSteps.js";
import { expect, SAKURA, test } from "./fixtures.js";

const EXPENSE_CARD = /^経費精算.*タクシー代/;

async function waitingFor(phone, standIn) {
  const staff = await standIn.signIn("sakura", "staff");
  const application = await applyAs(staff);
  await approvalsOf(phone, "approver");
  await phone.press(EXPENSE_CARD);
  return {
    staff,
    application,
    read: () => staff.get(`/applications/${application.id}`),
  };
}

test("acceptance 5: each approver in turn gets a push, and a rejection needs a comment", async ({
  newPhone,
  standIn,
}) => {
  const [staff, first, second] = await Promise.all(
    ["staff", "approver", "admin"].map(async (who) =>
      approvalsOf(await newPhone(), who),
    ),
  );
  const [admin, approver] = readSampleSeed().locations[0].users;
  const pushedTo = async () =>
    (await standIn.pushes()).map(({ userId }) => userId);
  const { db } = standIn.service.directory.find("sakura");
  await expect
    .poll(() => db.value("SELECT count(deviceToken) FROM sessions"))
    .toBe(3);

  await startExpenses(staff);
  await staff.field("内容").fill("タクシー代");
  await staff.field("金額").fill("￥１２，８００");
  await staff.press("Submit");
  await expect(first.page.getByRole("alert")).toBeVisible();
  expect(await pushedTo()).toEqual([approver.id]);

  await first.press(/^経費精算.*Step 1 of 2.*試野 健.*12,800円/);
  await first.press("Approve");
  await expect(first.page.getByRole("dialog")).toContainText(
    new RegExp(`試野 健.*経費精算.*${SAKURA}`),
  );
  await first.press("Confirm");
  await expect(second.page.getByRole("alert")).toBeVisible();
  expect(await pushedTo()).toEqual([approver.id, admin.id]);

  await second.press(EXPENSE_CARD);
  await second.press("Reject");
  for (const comment of ["", " 　"]) {
    await second.field("Comment").fill(comment);
    await second.press("Confirm");
    await expect(second.text("Enter a comment to reject.")).toBeVisible();
  }
  await second.field("Comment").fill("領収書を添付してください");
  await second.press("Confirm");

  await staff.press(/^経費精算.*Rejected/);
  await expect(staff.text("領収書を添付してください")).toBeVisible();
  await staff.press("Copy and reapply");
  await expect(staff.field("金額")).toHaveValue("12,800");
});

test("acceptance 6: a withdrawal removes Approve and Reject, and keeps a half-written comment", async ({
  phone,
  newPhone,
  standIn,
}) => {
  const [applicant] = await Promise.all([
    approvalsOf(await newPhone(), "staff"),
    waitingFor(phone, standIn),
  ]);
  await phone.press("Reject");
  await phone.field("Comment").fill("金額を確認してください");

  await applicant.tab("My applications").click();
  await applicant.press(EXPENSE_CARD);
  await applicant.press("Withdraw");
  await applicant.press("Confirm");
  await expect(applicant.button("Copy and reapply")).toBeVisible();
  await expect(applicant.text("Withdrawn").first()).toBeVisible();

  await expect(
    phone.text("This application has already been decided or withdrawn."),
  ).toBeVisible();
  await expect(phone.text("金額を確認してください")).toBeVisible();
  await expect(phone.button(/^(Approve|Reject)$/)).toHaveCount(0);
  await phone.press("Back");
  await expect(phone.text("Nothing to approve")).toBeVisible();
  await expect(phone.role("tab", "Approvals")).toBeVisible();
});

test("offline, an application that was only listed can be read and nothing is queued", async ({
  phone,
  standIn,
}) => {
  const staff = await standIn.signIn("sakura", "staff");
  await applyAs(staff);
  await approvalsOf(phone, "approver");
  await expect(phone.button(EXPENSE_CARD)).toBeVisible();
  await phone.goOffline();
  await expect(phone.text("Offline").last()).toBeVisible();
  await phone.press(EXPENSE_CARD);
  await expect(phone.text("Your turn")).toBeVisible();
  await phone.press("Approve");
  await expect(phone.text("Needs connection")).toBeVisible();
  await phone.goOnline();
  await expect(phone.text("Offline")).toHaveCount(0);
  expect((await staff.get("/applications")).items[0].actions).toEqual([]);
});

test("after a decision the next one opens, even when the reply is lost", async ({
  phone,
  standIn,
}) => {
  const { staff, application, read } = await waitingFor(phone, standIn);
  await applyAs(staff, { ...TAXI, purpose: "コピー用紙" });
  await phone.press("Approve");
  await phone.field("Comment").fill("確認しました");
  await standIn.control("faults", {
    path: `/applications/${application.id}/decisions`,
    dropReply: true,
    times: 9,
  });
  await phone.press("Confirm");
  await expect(phone.text("Approved: 経費精算, 試野 健")).toBeVisible();
  await expect(phone.page.getByRole("dialog")).toHaveCount(0);
  await expect(phone.text("Your turn")).toBeVisible();
  expect((await read()).actions).toMatchObject([{ comment: "確認しました" }]);

  await phone.press("Back");
  await expect(phone.tab("To approve")).toHaveText("To approve 1");
  await phone.press("Decided by me");
  await expect(phone.button(EXPENSE_CARD)).toBeVisible();
});

test("on a small phone, a double tap on Approve does not reach the Confirm that comes up under it", async ({
  phone,
  standIn,
}) => {
  const { read } = await waitingFor(phone, standIn);
  await phone.page.setViewportSize({ width: 320, height: 568 });
  const approve = await phone.button("Approve").boundingBox();
  await phone.press("Approve");
  const confirm = await phone.button("Confirm").boundingBox();
  await phone.press("Cancel");
  const y = (approve.y + confirm.y + confirm.height) / 2;
  expect(y).toBeGreaterThan(approve.y);

  const aWhileAgo = Date.now() / 1000 - 1;
  for (const delay of [0, 0.2])
    await phone.tapAt(
      { x: confirm.x + confirm.width / 2, y },
      aWhileAgo + delay,
    );
  await phone.field("Comment").fill("確認しました");
  await phone.press("Confirm");
  await expect
    .poll(read)
    .toMatchObject({ actions: [{ comment: "確認しました" }] });
});

test("a queue says how many are left, and what is skipped comes round last", async ({
  phone,
  standIn,
}) => {
  const { staff } = await waitingFor(phone, standIn);
  for (const amount of [200, 300]) await applyAs(staff, { ...TAXI, amount });
  await expect(phone.text("2 more waiting")).toBeVisible();
  await phone.press("Skip");
  for (const amount of ["200円", "300円", "12,800円"]) {
    await phone.press("Approve");
    await expect(phone.page.getByRole("dialog")).toContainText(`金額${amount}`);
    await phone.press("Confirm");
    await expect(phone.page.getByRole("dialog")).toHaveCount(0);
  }
  await expect(phone.button(/^(Approve|Skip)$/)).toHaveCount(0);
});

test.describe("when one person holds two steps", () => {
  test.use({
    standInOptions: { seed: withOneApproverTwice(readSampleSeed()) },
  });

  test("a double tap approves one of them", async ({ phone, standIn }) => {
    const { read } = await waitingFor(phone, standIn);
    await phone.button("Approve").dblclick();
    await phone.button("Confirm").dblclick();
    await expect(
      phone.text("Approved. The next step is also yours."),
    ).toBeVisible();
    expect(await read()).toMatchObject({ status: "pending", currentStep: 1 });
    await phone.press("Approve");
    await phone.press("Confirm");
    await expect.poll(read).toMatchObject({ status: "approved" });
  });
});

test("a decision that hangs can be closed, is the only one, and tells its outcome", async ({
  phone,
  standIn,
}) => {
  const { application, read } = await waitingFor(phone, standIn);
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  await phone.page.route(`**/api/applications/${application.id}/*`, (route) =>
    answered.then(() => route.continue()),
  );
  const dialog = phone.page.getByRole("dialog");
  await phone.press("Approve");
  await phone.press("Confirm");
  const close = async () => {
    await phone.press("Close");
    await expect(dialog).toHaveCount(0);
  };
  await close();
  await phone.press("Reject");
  await expect(dialog.getByRole("heading")).toHaveText(/Approve/);
  await close();
  answer();
  await expect(phone.text("Approved: 経費精算, 試野 健")).toBeVisible();
  expect((await read()).actions).toHaveLength(1);
});
