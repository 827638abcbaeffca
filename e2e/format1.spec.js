import {
  AN_HOUR_LATER,
  oldDevice,
  startOldStandIn,
} from "../testing/format1/index.js";
import { expect, test as base } from "./fixtures.js";

const test = base.extend({
  async standIn({ standInOptions }, use) {
    const standIn = await startOldStandIn(standInOptions);
    await use(standIn);
    await standIn.close();
  },
});

test("storage at format 1 shows its preferences, and each draft in its form", async ({
  phone,
}) => {
  // A page of the origin that is not the app, so that nothing reads the storage half filled.
  await phone.page.goto("/api/locations/sakura");
  await phone.page.evaluate(({ disk, secrets }) => {
    Object.assign(localStorage, disk);
    for (const [key, text] of Object.entries(secrets))
      localStorage.setItem(`secret:${key}`, text);
  }, oldDevice);
  await phone.page.clock.setSystemTime(AN_HOUR_LATER);
  const shows = (field, value) => expect(phone.field(field)).toHaveValue(value);

  await phone.restart();
  await phone.press("新規タスク");
  await shows("タイトル", "書きかけのタスク");

  await phone.restart();
  await phone.tab("(予定|スケジュール)").click();
  await phone.press("新規予定");
  await shows("タイトル", "書きかけの予定");
  await shows("開始時刻", "16:00");

  await phone.restart();
  await phone.tab("チャット").click();
  await phone.press(/^申し送り/);
  await shows("メッセージ", "書きかけの返事");

  await phone.restart();
  await phone.tab("(申請・)?承認").click();
  await phone.press(/^経費精算.*タクシー代/);
  await phone.press("却下する");
  await shows("コメント", "書きかけのコメント");

  await phone.restart();
  await phone.tab("(申請・)?承認").click();
  await phone.press("新規申請");
  await phone.press(/^経費精算.*→/);
  await shows("内容", "書きかけの申請");
  await shows("金額", "500");

  await phone.restart();
  await phone.openFromMore("設定");
  for (const choice of ["日本語", "ダーク", "日曜日"])
    await expect(phone.role("radio", choice)).toBeChecked();
});
