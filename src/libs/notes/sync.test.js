import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createPhone } from "../../../testing/device.js";
import { standInFor } from "../../../testing/standIn.js";
import { pause, until } from "../../../testing/until.js";

const steps = (names) =>
  fc.array(fc.constantFrom(...names), { minLength: 8, maxLength: 20 });
const ALONE = [
  ...["type", "type", "type", "leave", "wait", "background"],
  ...["offline", "online", "kill", "loseReply", "slowReply", "fail"],
];

// Each side only ever appends a word of its own, so a missing word is a lost one.
async function play(standIn, web, script) {
  const phone = await createPhone(standIn.apiUrl, { speed: 200 }).launch();
  const notes = () => phone.connection().parts.notes;
  const onServer = async () => (await web.get("/notes")).items;
  const fault = (details) =>
    standIn.control("faults", {
      path: "/notes",
      method: editor?.copy.baseUpdatedAt ? "PATCH" : "POST",
      ...details,
    });
  const words = [];
  const nextWord = () => words[words.push(`<${words.length}>`) - 1];
  let editor;
  let last;

  const actions = {
    type() {
      if (!editor) {
        const copy = notes().copyOf(
          last && { ...last, updatedAt: last.baseUpdatedAt },
        );
        editor = { copy, leave: notes().hold(copy) };
      }
      last = editor.copy;
      const body = last.body + nextWord();
      notes().edit(last, { body });
      last.typed = body;
    },
    leave() {
      editor?.leave();
      editor = null;
    },
    wait: () => pause(25),
    background() {
      phone.setForeground(false);
      phone.setForeground(true);
    },
    offline: () => phone.setNetwork(false),
    online: () => phone.setNetwork(true),
    async kill() {
      await until(() => !last || phone.stored().includes(last.body));
      await phone.restart();
      editor = null;
      const slot = [...phone.disk].find(([key]) => key.endsWith(last?.slot));
      if (slot) last = notes().find(JSON.parse(slot[1]).value.id) ?? last;
    },
    loseReply: () => fault({ dropReply: true }),
    slowReply: () => fault({ delayReply: 30 }),
    fail: () => fault({ status: 503 }),
    async editElsewhere() {
      const [note] = await onServer();
      if (!note) return;
      const word = `<web${words.length}>`;
      await standIn.control("clear-faults");
      const { status } = await web.call("PATCH", `/notes/${note.id}`, {
        body: note.body + word,
        baseUpdatedAt: note.updatedAt,
      });
      if (status === 200) words.push(word);
    },
  };

  try {
    await phone.signIn("sakura", "staff");
    for (const step of script) {
      await actions[step]();
      if (editor) assert.equal(editor.copy.body, editor.copy.typed);
    }
    actions.leave();
    await standIn.control("clear-faults");
    actions.online();
    await until(() => notes().listed().length === 0);
    await until(async () => !(await phone.workspace.unsentWorkAt("sakura")));
    const saved = await onServer();
    for (const { id } of saved) await web.delete(`/notes/${id}`);
    return { words, bodies: saved.map(({ body }) => body), phone };
  } finally {
    phone.kill();
  }
}

async function check(t, names, judge) {
  const standIn = await standInFor(t);
  const web = await standIn.signIn("sakura", "staff");
  await fc.assert(
    fc.asyncProperty(steps(names), async (script) =>
      judge(await play(standIn, web, ["type", ...script])),
    ),
    { seed: 7, numRuns: 12, endOnFailure: true },
  );
}

test("through any faults, one writer ends with one note and no conflict", (t) =>
  check(t, ALONE, ({ words, bodies, phone }) => {
    assert.deepEqual(bodies, [words.join("")]);
    assert.deepEqual(phone.notices, []);
  }));

test("through any faults, two writers lose no word", (t) =>
  check(
    t,
    [...ALONE, "wait", "editElsewhere", "editElsewhere", "editElsewhere"],
    ({ words, bodies }) =>
      assert.deepEqual(
        words.filter((word) => !bodies.some((body) => body.includes(word))),
        [],
      ),
  ));
