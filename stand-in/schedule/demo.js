import { randomUUID } from "node:crypto";
import { addDays, instantAt } from "../../src/helpers/japanTime.js";
import { withWholeDays } from "../../src/rules/events.js";
import { CAST } from "../demo/cast.js";
import { roster, ROTAS } from "./roster.js";

// Days from today, hours (or a number of whole days), title, place, then the creator and the attendees.
// prettier-ignore
const EVENTS = [
  [-6, "10:00-11:30", "運営会議", "会議室", "director", "director visitor leader nurse"],
  [-2, "14:00-15:00", "入所前の面談", "相談室", "visitor", "visitor leader"],
  [-2, "10:00-11:00", "訪問理美容", "1階ホール", "clerk", ""],
  [-1, "10:00-12:00", "消防設備点検の立ち会い", "館内", "director", "visitor clerk"],
  [-1, "15:00-16:00", "給食委員会", "食堂", "nurse", "nurse carer"],
  [-1, 3, "実習生の受け入れ", "2階ユニット", "leader", ""],
  [0, "09:00-09:30", "朝礼・申し送り", "スタッフルーム", "director", ""],
  [0, "10:30-12:00", "サービス担当者会議", "会議室", "leader", "leader visitor nurse"],
  [0, "11:00-12:00", "送迎ルートの見直し", "事務室", "driver", "driver clerk"],
  [0, "14:00-15:00", "ご家族の施設見学", "1階ロビー", "visitor", "visitor"],
  [0, "14:30-15:30", "音楽レクリエーション", "1階ホール", "carer", ""],
  [0, "16:30-17:30", "来月の勤務表の打ち合わせ", "相談室", "visitor", "visitor leader"],
  [1, "11:30-12:30", "採用面接", "相談室", "director", "director visitor"],
  [1, "13:30-15:00", "内科の往診", "医務室", "nurse", "nurse leader"],
  [1, "15:00-16:30", "感染症対策研修", "会議室", "nurse", "nurse visitor carer newcomer"],
  [2, "10:00-11:00", "福祉用具の納品", "正面玄関", "clerk", "clerk driver"],
  [2, "17:00-18:00", "事故防止委員会", "会議室", "leader", "leader visitor nurse"],
  [3, "14:00-15:30", "お誕生日会", "1階ホール", "carer", ""],
  [5, 1, "職員の健康診断", "医務室", "director", ""],
  [6, "10:00-11:00", "避難訓練", "館内", "director", ""],
  [7, "10:30-12:00", "サービス担当者会議", "会議室", "leader", "leader visitor nurse"],
  [8, "10:00-11:30", "運営会議", "会議室", "director", "director visitor leader nurse"],
  [10, "13:30-15:30", "家族会", "1階ホール", "visitor", "visitor director clerk"],
];

function spanOf(date, when) {
  const allDay = typeof when === "number";
  const [start, end] = allDay ? ["00:00", `${when * 24}:00`] : when.split("-");
  return withWholeDays({
    allDay,
    startAt: instantAt(date, start),
    endAt: instantAt(date, end),
  });
}

export function demo({ db, today }) {
  for (const [days, when, title, place, creator, attendees] of EVENTS)
    db.insert("events", {
      id: randomUUID(),
      title,
      place,
      ...spanOf(addDays(today, days), when),
      createdBy: CAST[creator].id,
      attendeeIds: (attendees.match(/\w+/g) ?? []).map((who) => CAST[who].id),
    });
  for (const shift of roster({
    userId: CAST.visitor.id,
    rota: ROTAS.care,
    today,
    rotaStart: addDays(today, -1),
  }))
    db.insert("shifts", { id: randomUUID(), ...shift });
}
