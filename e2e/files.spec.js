import { randomBytes } from "node:crypto";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { FILE_LIMIT } from "../src/rules/files.js";
import { floorPlan } from "../stand-in/files/demoContent.js";
import { storedBytesAt, upload } from "../testing/uploads.js";
import { expect, test } from "./fixtures.js";

const ROSTER = "勤務表 4月(確定)#1.pdf";
const small = (name, buffer = Buffer.from("x")) => ({
  name,
  mimeType: "",
  buffer,
});
const row = (phone, name) =>
  phone.page.getByRole("button", {
    name: new RegExp(`^${name.replace(/[().]/g, "\\$&")}[ ,]`),
  });

async function openFiles(phone, who = "staff") {
  await phone.signIn("sakura", who);
  await phone.openFromMore(/^Files/);
}

async function choose(phone, ...files) {
  await phone.press("Upload");
  const chooser = phone.page.waitForEvent("filechooser");
  await phone.press("Choose file");
  await (await chooser).setFiles(files);
}

async function download(phone, name) {
  const started = phone.page.waitForEvent("download");
  await row(phone, name).click();
  return readFileSync(await (await started).path());
}

async function act(phone, name, action) {
  await phone.press(`Actions: ${name}`);
  await phone.press(action);
}

test("a file over 50 MB is refused unsent, and one of exactly 50 MB comes back identical", async ({
  phone,
  standIn,
}, info) => {
  const bytes = randomBytes(60 * 1024 * 1024);
  mkdirSync(info.outputDir, { recursive: true });
  const fileOf = (name, size) => {
    writeFileSync(info.outputPath(name), bytes.subarray(0, size));
    return info.outputPath(name);
  };
  await openFiles(phone);
  await choose(phone, fileOf("60.bin"), fileOf("over.bin", FILE_LIMIT + 1));
  await expect(phone.text("File too large (max 50 MB)")).toHaveCount(2);
  expect(
    (await standIn.requests("/files")).filter(
      ({ method }) => method === "POST",
    ),
  ).toEqual([]);
  expect(storedBytesAt(standIn, "sakura")).toEqual([]);

  await standIn.control("expire", { tokens: "access" });
  await choose(phone, fileOf("most.bin", FILE_LIMIT));
  expect(
    (await download(phone, "most.bin")).equals(bytes.subarray(0, FILE_LIMIT)),
  ).toBe(true);
});

test("files are uploaded, found, renamed, moved and deleted", async ({
  phone,
  standIn,
}) => {
  await upload(await standIn.signIn("sakura", "admin"), "規程.pdf", "x");
  await openFiles(phone);
  await phone.press("Actions: 規程.pdf");
  await expect(phone.button("Details")).toBeVisible();
  await expect(phone.button("Rename")).toHaveCount(0);
  await phone.press("Close");

  await phone.press("New folder");
  await phone.field("Folder name").fill("資料");
  await phone.press("Create");
  await row(phone, "資料").click();
  const shiftJis = Buffer.from("8e8196bc2c8b6096b10d0a", "hex");
  await choose(
    phone,
    small(ROSTER),
    small("ガイド.pdf".normalize("NFD")),
    small("100%.csv", shiftJis),
  );
  expect(await download(phone, "100%.csv")).toEqual(shiftJis);

  await act(phone, ROSTER, "Rename");
  await phone.field("File name").fill("ガイド");
  await phone.press("Save");
  await expect(
    phone.text("This name is already used in this folder."),
  ).toBeVisible();
  await phone.field("File name").fill("5月 #2");
  await phone.press("Save");
  await act(phone, "5月 #2.pdf", "Move");
  await phone.role("radio", "Shared files").click();
  await expect(row(phone, "5月 #2.pdf")).toHaveCount(0);
  await phone.press("Back");
  await act(phone, "5月 #2.pdf", "Delete");
  await phone.page
    .getByRole("dialog", { name: "Delete this file?" })
    .getByRole("button", { name: "Delete" })
    .click();
  await expect(phone.text("Deleted")).toBeVisible();
  await expect(row(phone, "5月 #2.pdf")).toHaveCount(0);

  await phone.field("Search").fill("ｶﾞｲﾄﾞ");
  await act(phone, "ガイド.pdf", "Show in folder");
  await expect(row(phone, "100%.csv")).toBeVisible();
});

test("an upload is cancelled or retried, and finishes while the user is elsewhere", async ({
  phone,
  standIn,
}) => {
  const fault = (more) =>
    standIn.control("faults", { method: "POST", path: "/files", ...more });
  await openFiles(phone);
  await fault({ delayReply: 60_000 });
  await choose(phone, small("a.txt"));
  await expect(row(phone, "a.txt")).toBeVisible();
  await phone.press("Cancel: a.txt");
  await expect(phone.text("No files here")).toBeVisible();

  await fault({ status: 503 });
  await choose(phone, small("b.txt"));
  await fault({ delay: 1000 });
  await phone.press("Retry: b.txt");
  await phone.press("Back");
  await expect(phone.text("Uploaded")).toBeVisible();
  expect(storedBytesAt(standIn, "sakura")).toHaveLength(1);
});

test("a photo attached as a file loses its location, and outlives a kill until sign-out", async ({
  phone,
  standIn,
}) => {
  const staff = await standIn.signIn("sakura", "staff");
  const other = await standIn.signIn("sakura", "approver");
  const room = await staff.post("/rooms", {
    name: "現場",
    memberIds: [other.user.id],
  });
  const jpeg = await phone.page.screenshot({ type: "jpeg" });
  const tag = Buffer.from("\xff\xe1\x00\x0bExif\0\0GPS", "latin1");
  const tagged = Buffer.concat([jpeg.subarray(0, 2), tag, jpeg.subarray(2)]);
  async function attach(...files) {
    await phone.press("Attach");
    const chooser = phone.page.waitForEvent("filechooser");
    await phone.press("Choose file");
    await (await chooser).setFiles(files);
    await expect(
      phone.text(`Not uploaded yet (${files.length})`),
    ).toBeVisible();
    await expect(phone.text("Preparing…")).toHaveCount(0);
  }
  await phone.signIn("sakura", "staff");
  await phone.tab("Chat").click();
  await phone.press(/^現場/);
  await attach(small("基礎.jpg", tagged), small("図面.pdf", tagged));

  await phone.restart();
  await phone.tab("Chat").click();
  await phone.press(/^現場/);
  await phone.press("Send");
  const sent = async () =>
    (await other.get(`/rooms/${room.id}/messages`)).items;
  await expect.poll(sent).toHaveLength(2);
  const [photo, drawing] = await Promise.all(
    (await sent()).map(({ attachmentFileId }) =>
      other.get(`/files/${attachmentFileId}`),
    ),
  );
  expect([photo.includes("JFIF"), photo.includes("GPS")]).toEqual([
    true,
    false,
  ]);
  expect(drawing).toEqual(tagged);

  await attach(small("残り.pdf"));
  await phone.press("Back");
  await phone.openFromMore(/^Sign out/);
  await expect(phone.page.getByRole("dialog")).toContainText(
    /1 .*has not been sent/,
  );
  await phone.page
    .getByRole("dialog")
    .getByRole("button", { name: "Sign out" })
    .click();
  await expect.poll(() => phone.page.evaluate(() => caches.keys())).toEqual([]);
});

test("what was opened once opens offline after a restart, until sign-out", async ({
  phone,
  standIn,
}) => {
  const admin = await standIn.signIn("sakura", "admin");
  await upload(admin, "手順.pdf", "%PDF");
  await upload(admin, "未読.pdf", "%PDF");
  await upload(admin, "図.png", floorPlan());
  await openFiles(phone);
  await row(phone, "手順.pdf").waitFor();
  await standIn.control("expire", { tokens: "access" });
  expect(String(await download(phone, "手順.pdf"))).toBe("%PDF");
  await row(phone, "図.png").click();
  const image = phone.role("img", "図.png");
  await expect(image).toBeVisible();
  await phone.page.waitForFunction(() =>
    Object.entries(localStorage).some(
      ([key, text]) => key.includes('"list"') && text.includes("図.png"),
    ),
  );

  await phone.goOffline();
  await phone.restart();
  await phone.openFromMore(/^Files/);
  await phone.press("Upload");
  await expect(phone.text("Needs connection")).toBeVisible();
  await phone.field("Search").fill("手順");
  await expect(row(phone, "未読.pdf")).toHaveCount(0);
  expect(String(await download(phone, "手順.pdf"))).toBe("%PDF");
  await phone.press("Back");
  await row(phone, "図.png").click();
  const width = async () => Math.round((await image.boundingBox()).width);
  await expect.poll(width).toBe(390);
  await phone.press("Zoom in");
  await expect.poll(width).toBe(780);

  await phone.restart();
  await phone.openFromMore(/^Sign out/);
  await phone.page
    .getByRole("dialog")
    .getByRole("button", { name: "Sign out" })
    .click();
  await expect.poll(() => phone.page.evaluate(() => caches.keys())).toEqual([]);
});
