import { expect } from "../fixtures.js";

// A tour walks through part of the demo and calls `look` at each screen, sheet and dialog.

async function entrance({ phone, look, press, tab, back, t }) {
  await look("code");
  await phone.enterCode("zzz999");
  await phone.text(t("locations.errors.not_found")).waitFor();
  await look("unknown code");
  await phone.enterCode("sakura");
  await press("locations.signIn");
  await look("sign-in");
  await phone.enterPassword("sakura", "both");
  await tab("home.title");
  await look("empty Home");
  await press("locations.switch");
  await look("switcher");
  await press("locations.add");
  await look("add location");
  await back(2);
  await tab("chat.title");
  await look("no chats");
  await tab("more.title");
  await press("locations.signOut");
  await look("sign-out question");
  await press("common.cancel");
  await phone.goOffline();
  await press("files.title");
  await phone.text(t("common.offline")).waitFor();
  await look("offline");
}

async function day({ phone, look, press, choose, tab, back, close }) {
  await phone.signIn("demo");
  await look("Home");
  await press("home.bell");
  await look("notifications");
  await back();
  await press("home.tasks.name");
  await look("tasks");
  await press(/^来月の勤務希望/);
  await look("task");
  await press("common.delete");
  await look("delete question");
  await press("common.cancel");
  await back();
  await press("tasks.new");
  await press("common.save");
  await look("task form");
  await press("tasks.fields.assignee");
  await look("assignee sheet");
  await close();
  await back(2);
  await tab("schedule.title");
  await look("day");
  await press(/^サービス担当者会議/);
  await look("event");
  await press("common.edit");
  await look("event form");
  await press("schedule.fields.attendees");
  await look("attendees sheet");
  await close();
  await back(2);
  await choose("schedule.views.week");
  // Seven columns leave a title two characters a line. A tap opens it.
  await look("week", { excused: /^squeezed/ });
  await press("schedule.chooseDate");
  await look("month sheet");
  await close();
  await tab("more.title");
  await press("more.workSchedule");
  await look("work schedule");
}

async function talk({ phone, look, press, tab, back, close, t }) {
  await phone.signIn("demo");
  await tab("chat.title");
  await look("rooms");
  await press("chat.newRoom");
  await look("new chat sheet");
  await close();
  await press(/^2階フロア/);
  await look("room");
  await press(/\d:\d\d/);
  await look("message sheet");
  await close();
  await press("chat.attach");
  await look("attach sheet");
  await close();
  await press("chat.search.title");
  await phone.page.getByRole("textbox").fill("お願い");
  await phone
    .button(/お願い/)
    .first()
    .waitFor();
  await look("message search");
  await back();
  await press("chat.room.title");
  await look("room details");
  await back(2);
  await tab("approvals.title");
  await look("to approve");
  await press(/^経費精算/);
  await look("application");
  await press("approvals.reject");
  await press("common.confirm");
  await expect(
    phone.text(t("approvals.errors.reason_required")),
  ).toBeInViewport();
  await look("reject dialog");
  await press("common.cancel");
  await back();
  await tab("approvals.mine");
  await look("my applications");
  await press("approvals.new");
  await look("application types");
  await press(/^休暇申請.*→/);
  await press("approvals.submit");
  await look("application form");
}

async function more({ phone, look, press, tab, back, close }) {
  await phone.signIn("demo");
  await tab("more.title");
  await look("More");
  await press("files.title");
  await look("files");
  await press("files.newFolder");
  await look("name dialog");
  await press("common.cancel");
  await press(/.内線番号一覧\.csv$|^内線番号一覧\.csv.*操作/);
  await look("file actions");
  await press("files.move");
  await look("move sheet");
  await close();
  await press(/^避難経路図.*見本/);
  await look("file");
  await back(2);
  await press("notes.title");
  await look("notes");
  await press(/^家族会の準備/);
  await look("note");
  await back(2);
  await press("packages.title");
  await look("packages");
  await press("packages.names.inspection");
  // The longest name outgrows the header, and the page repeats it.
  await look("package", { excused: /^cut short: Equipment/ });
  await back(2);
  await press("more.users");
  await look("users");
  await press(/^仮屋 美咲/);
  await look("user");
  await press("administration.deactivate.action");
  await look("deactivate question");
  await press("common.cancel");
  await back(2);
  await press("more.departments");
  await look("departments");
  await back();
  await press("more.operationLog");
  await look("operation log");
  await back();
  await press("settings.title");
  await look("settings");
  await press("settings.licences");
  await look("licences", { verbatim: true });
  await press(/^@babel\/runtime/);
  await look("licence", { verbatim: true });
}

// Each tour must show the routes that it names, and between them they must name every route.
export const TOURS = {
  "the way in": {
    walk: entrance,
    routes: ["Tabs", "Locations", "AddLocation"],
  },
  "Home, tasks and the schedule": {
    walk: day,
    routes: [
      ...["Home", "Notifications", "Tasks", "Task", "TaskForm"],
      ...["Schedule", "Event", "EventForm", "WorkSchedule"],
    ],
  },
  "chat and approvals": {
    walk: talk,
    routes: [
      ...["Chat", "Room", "RoomSearch", "RoomDetails"],
      ...["Approvals", "Application", "ApplicationTypes", "ApplicationForm"],
    ],
  },
  "everything under More": {
    walk: more,
    routes: [
      ...["More", "Files", "File", "Notes", "Note", "Packages", "Package"],
      ...["Users", "Departments", "OperationLog"],
      ...["Settings", "Licences", "Licence"],
    ],
  },
};
