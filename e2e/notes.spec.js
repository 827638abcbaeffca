import { expect, test } from "./fixtures.js";

const LONG = `${"あ".repeat(3000)}足場`;

async function openNotes(phone, standIn, ...notes) {
  const web = await standIn.signIn("sakura", "staff");
  const made = [];
  for (const note of notes) made.push(await web.post("/notes", note));
  await phone.signIn("sakura", "staff");
  await phone.openFromMore("Notes");
  const bodies = async () =>
    (await web.get("/notes")).items.map(({ body }) => body).sort();
  return { web, made, bodies };
}

test("a note autosaves during a Japanese conversion without disturbing it", async ({
  phone,
  standIn,
}) => {
  const { bodies } = await openNotes(phone, standIn);
  await phone.press("New note");
  await phone.field("Title").fill("シフトの相談");
  await phone.field("Note text").focus();
  const keyboard = await phone.context.newCDPSession(phone.page);
  await keyboard.send("Input.imeSetComposition", {
    text: "しんせいしょ",
    selectionStart: 6,
    selectionEnd: 6,
  });
  await expect(phone.text("Saved")).toBeVisible();
  await keyboard.send("Input.insertText", { text: "申請書" });
  await expect(phone.field("Note text")).toHaveValue("申請書");
  await phone.press("Back");
  await expect(phone.button(/^シフトの相談 申請書/)).toBeVisible();
  await expect.poll(bodies).toEqual(["申請書"]);
});

test("notes are read, searched and edited offline, and sync with no editor open", async ({
  phone,
  standIn,
}) => {
  const { bodies } = await openNotes(
    phone,
    standIn,
    { title: "シフト表", body: "早番" },
    { title: "備品", body: "手袋" },
    { title: "日誌", body: LONG },
  );
  await phone.button(/^備品/).waitFor();
  await phone.page.waitForFunction(() =>
    Object.values(localStorage).some((text) => text.includes("足場")),
  );
  await phone.goOffline();
  await phone.field("Search").fill("足場");
  await expect(phone.button(/^備品/)).toBeHidden();
  await expect(phone.button(/^日誌/)).toBeVisible();
  await phone.field("Search").fill("ｼﾌﾄ");
  await expect(phone.button(/^備品/)).toBeHidden();
  await phone.press(/^シフト表/);
  await phone.field("Note text").fill("早番と遅番");
  await expect(phone.text("Saved on this device")).toBeVisible();
  await phone.restart();
  await phone.openFromMore("Notes");
  await expect(phone.button(/早番と遅番.*Not synced yet/)).toBeVisible();
  await phone.goOnline();
  await expect.poll(bodies).toEqual([LONG, "手袋", "早番と遅番"]);
  await expect(phone.text("Not synced yet")).toBeHidden();
});

test("a change made elsewhere shows until typing starts, and then both texts survive", async ({
  phone,
  standIn,
}) => {
  const { web, made, bodies } = await openNotes(phone, standIn, {
    title: "議事録",
    body: "一",
  });
  const path = `/notes/${made[0].id}`;
  const editElsewhere = async (body) =>
    web.patch(path, { body, baseUpdatedAt: (await web.get(path)).updatedAt });
  const text = phone.field("Note text");
  await phone.press(/^議事録/);
  await editElsewhere("二");
  await expect(text).toHaveValue("二");

  await text.fill("スマホ");
  await expect.poll(bodies).toEqual(["スマホ"]);
  await editElsewhere("ウェブ");
  await expect(phone.button("Show the latest")).toBeVisible();
  await expect(text).toHaveValue("スマホ");
  await text.pressSequentially("の続き");
  await expect(phone.text(/kept as a separate note/)).toBeVisible();
  await expect(text).toBeFocused();
  await expect.poll(bodies).toEqual(["ウェブ", "スマホの続き"]);
  await phone.press("Open the other version");
  await expect(text).toHaveValue("ウェブ");
  await phone.press("Back");
  await phone.press("Back");
  await expect(phone.button(/スマホの続き.*Conflicting copy/)).toBeVisible();
});

test("too long a text is named, kept, and not left without a question", async ({
  phone,
  standIn,
}) => {
  const { bodies } = await openNotes(phone, standIn);
  await phone.press("New note");
  const text = phone.field("Note text");
  const lines = (count) => `${"x".repeat(99)}\n`.repeat(count);
  await text.evaluate((field, value) => {
    field.value = value;
  }, lines(2600));
  await text.press("x");
  await expect(phone.text(/^Use 100,000 characters or fewer/)).toBeVisible();
  await expect(phone.text("Not saved")).toBeVisible();
  await phone.press("Back");
  await phone.press("Keep editing");
  await text.fill("短くした");
  await expect.poll(bodies).toEqual(["短くした"]);
});
