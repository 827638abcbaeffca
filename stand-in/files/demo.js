import { addDays, addMonths, instantAt } from "../../src/helpers/japanTime.js";
import { CAST } from "../demo/cast.js";
import { derivedId } from "../seed/ids.js";
import { addDemoFile } from "./attachments.js";
import { csvOf, floorPlan, pdfOf } from "./demoContent.js";

const FOLDERS = [
  ["マニュアル", "director"],
  ["防災", "director", "マニュアル"],
  ["勤務表", "leader"],
  ["様式", "clerk"],
];

const folderIdOf = (name) => (name ? derivedId("demo", "folder", name) : null);
const monthOf = (date) => `${Number(date.slice(5, 7))}月`;

const roster = (date, folder, daysAgo) => [
  `勤務表 ${monthOf(date)}(確定).csv`,
  "leader",
  daysAgo,
  folder,
  csvOf(
    "氏名,1日,2日,3日,4日,5日",
    `${CAST.leader.displayName},日勤,日勤,休,早番,日勤`,
    `${CAST.carer.displayName},夜勤,明け,休,日勤,遅番`,
    `${CAST.newcomer.displayName},早番,遅番,日勤,休,早番`,
  ),
];

const filesFor = (today) => [
  ["避難経路図 1階.png", "director", 6, null, floorPlan()],
  [
    `${monthOf(today)}の行事予定.pdf`,
    "visitor",
    1,
    null,
    pdfOf(
      `${monthOf(today)}の行事予定`,
      "第1週　誕生日会（1階 食堂）",
      "第2週　避難訓練",
      "第3週　家族会",
      "第4週　音楽レクリエーション",
    ),
  ],
  [
    "内線番号一覧.csv",
    "visitor",
    12,
    null,
    csvOf(
      "部署,内線",
      "事務部,101",
      "入所課,201",
      "デイサービス課,202",
      "看護部,301",
    ),
  ],
  [
    "感染症対策マニュアル.pdf",
    "nurse",
    20,
    "マニュアル",
    pdfOf(
      "感染症対策マニュアル",
      "1. ケアの前後に手洗いと手指消毒を行います。",
      "2. 出勤時に体温と体調を記録します。",
      "3. 発熱や嘔吐を見つけたら、すぐに看護部へ連絡します。",
    ),
  ],
  [
    "送迎の手順.txt",
    "driver",
    34,
    "マニュアル",
    Buffer.from(
      "\uFEFF送迎の手順\n\n1. 出発前に車両を点検する\n2. 車いすの固定を二人で確認する\n3. 遅れるときは事務部へ連絡する\n",
    ),
  ],
  [
    "夜間の避難手順.pdf",
    "director",
    45,
    "防災",
    pdfOf(
      "夜間の避難手順",
      "1. 火元を確認し、119番に通報します。",
      "2. 火元に近い居室から誘導します。",
      "3. 駐車場で点呼を取ります。",
    ),
  ],
  roster(today, "勤務表", 9),
  roster(addMonths(today, -1), "勤務表", 39),
  [
    "ヒヤリハット報告書.pdf",
    "clerk",
    60,
    "様式",
    pdfOf(
      "ヒヤリハット報告書",
      "発生日時：",
      "場所：",
      "状況：",
      "再発防止策：",
    ),
  ],
];

export function demo(context) {
  const { db, today } = context;
  for (const [name, creator, parent] of FOLDERS)
    db.insert("folders", {
      id: folderIdOf(name),
      name,
      parentId: folderIdOf(parent),
      createdBy: CAST[creator].id,
    });
  for (const [name, owner, daysAgo, folder, bytes] of filesFor(today))
    addDemoFile(context, {
      name,
      bytes,
      ownerId: CAST[owner].id,
      folderId: folderIdOf(folder),
      createdAt: instantAt(addDays(today, -daysAgo), "10:30"),
    });
}
