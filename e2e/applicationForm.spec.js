import { approvalsOf, startExpenses } from "./approvalSteps.js";
import { expect, test } from "./fixtures.js";

async function attachReceipt(phone) {
  await phone.press("Attach: 領収書");
  const chooser = phone.page.waitForEvent("filechooser");
  await phone.press("Choose file");
  await (
    await chooser
  ).setFiles({
    name: "領収書.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from("%PDF"),
  });
}

test("a form shows errors on submit only, survives a restart, and takes 0 and an attachment", async ({
  phone,
  standIn,
}) => {
  await startExpenses(await approvalsOf(phone, "staff"));
  await phone.field("金額").fill("1万");
  await expect(phone.text(/^Enter a number/)).toHaveCount(0);
  await phone.press("Submit");
  await expect(phone.text(/^Enter a number/)).toBeVisible();
  await expect(phone.text("This is required.")).toBeVisible();
  await phone.field("内容").fill("タクシー代");
  await phone.press("Back");

  await phone.restart();
  await phone.tab("Approvals").click();
  await phone.tab("My applications").click();
  await phone.press(/^経費精算.*Not saved yet/);
  await expect(phone.field("金額")).toHaveValue("1万");
  await attachReceipt(phone);
  await expect(phone.button(/^(PDF )?領収書\.pdf/)).toBeVisible();
  await phone.press("Save draft");

  await phone.press(/^経費精算.*Draft.*1万/);
  await phone.field("金額").fill("0");
  await phone.press("Submit");
  await expect(phone.button(/^経費精算.*Pending.* 0円.*1 file/)).toBeVisible();
  await expect(phone.text("Not saved yet")).toHaveCount(0);
  const staff = await standIn.signIn("sakura", "staff");
  expect((await staff.get("/applications")).items).toHaveLength(1);
});

test("a form that holds only a file is listed as unsaved, and its refused file is not passed on", async ({
  phone,
  standIn,
}) => {
  await startExpenses(await approvalsOf(phone, "staff"));
  await standIn.control("faults", {
    method: "POST",
    path: "/files",
    status: 422,
  });
  await attachReceipt(phone);
  await expect
    .poll(() => standIn.requests("/files"))
    .toContainEqual(expect.objectContaining({ method: "POST" }));
  await phone.press("Back");
  await phone.press(/^経費精算.*Not saved yet/);
  await expect(phone.text(/領収書\.pdf/)).toBeVisible();
  await phone.press("Save draft");
  await expect(phone.button(/^経費精算.*Draft/)).toBeVisible();
  await startExpenses(phone);
  await expect(phone.field("金額")).toBeVisible();
  await expect(phone.text(/領収書\.pdf/)).toHaveCount(0);
});

test("a receipt whose upload failed outlives a restart, and goes with the application", async ({
  phone,
  standIn,
}) => {
  await startExpenses(await approvalsOf(phone, "staff"));
  await phone.field("内容").fill("タクシー代");
  await phone.field("金額").fill("980");
  await standIn.control("faults", {
    method: "POST",
    path: "/files",
    status: 503,
  });
  await attachReceipt(phone);
  await expect(phone.button(/^Retry/)).toBeVisible();

  await phone.restart();
  await phone.tab("Approvals").click();
  await phone.press(/^経費精算.*Not saved yet/);
  await phone.press("Submit");
  await expect(phone.text(/^Wait for the uploads/)).toBeVisible();
  await phone.press(/^Retry/);
  await expect(phone.button(/^(PDF )?領収書\.pdf/)).toBeVisible();
  await phone.press("Submit");
  await expect(phone.button(/^経費精算.*Pending.*980円.*1 file/)).toBeVisible();
});

test("an unsent receipt stays within reach after its draft is deleted elsewhere", async ({
  phone,
  standIn,
}) => {
  await startExpenses(await approvalsOf(phone, "staff"));
  await phone.field("内容").fill("タクシー代");
  await phone.field("金額").fill("980");
  await phone.press("Save draft");
  await phone.press(/^経費精算.*Draft/);
  await standIn.control("faults", {
    method: "POST",
    path: "/files",
    status: 503,
  });
  await attachReceipt(phone);
  await expect(phone.button(/^Retry/)).toBeVisible();
  const staff = await standIn.signIn("sakura", "staff");
  const [{ id }] = (await staff.get("/applications")).items;
  await staff.call("DELETE", `/applications/${id}`);
  expect((await staff.get("/applications")).items).toEqual([]);

  await phone.restart();
  await phone.tab("Approvals").click();
  await phone.press(/^経費精算.*Not saved yet/);
  await phone.press(/^Retry/);
  await expect(phone.button(/^(PDF )?領収書\.pdf/)).toBeVisible();
  await phone.press("Submit");
  await expect(phone.text(/deleted/)).toBeVisible();
  await phone.press("Submit");
  await expect(phone.button(/^経費精算.*Pending.*980円.*1 file/)).toBeVisible();
});

test("what was typed for a type that is withdrawn can still be read and discarded", async ({
  phone,
  standIn,
}) => {
  await startExpenses(await approvalsOf(phone, "staff"));
  await phone.field("内容").fill("タクシー代");
  await phone.press("Back");
  standIn.service.directory
    .find("sakura")
    .db.run("DELETE FROM applicationTypes");

  await phone.restart();
  await phone.tab("Approvals").click();
  await phone.tab("My applications").click();
  await phone.press(/^経費精算.*Not saved yet/);
  await expect(
    phone.text("This type of application is no longer offered."),
  ).toBeVisible();
  await expect(phone.field("内容")).toHaveValue("タクシー代");
  await phone.press("Start over");
  await phone.press("Discard");
  await phone.press("Back");
  await expect(phone.text("Not saved yet")).toHaveCount(0);
});
