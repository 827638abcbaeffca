import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { firstUnreadOf, fromFirstMatch, rowsOf } from "./conversation.js";
import {
  EMPTY_TIMELINE,
  fetchedDuring,
  latestPageOf,
  withArrival,
  withLatestPage,
  withMissed,
  withOlderPage,
} from "./timeline.js";

const messageAt = (number, senderId = "a", time = number * 1000) => ({
  id: `m${number}`,
  clientId: `c${number}`,
  senderId,
  createdAt: new Date(time).toISOString(),
});

function simulate() {
  const server = [];
  let timeline = EMPTY_TIMELINE;
  let stream = 1;
  const indexOf = (id) => server.findIndex((message) => message.id === id);
  const pageBefore = (end) => ({
    items: server.slice(Math.max(0, end - 5), end),
    nextCursor: end > 5 ? "more" : null,
  });
  const post = () => server[server.push(messageAt(server.length)) - 1];
  const arrive = (message) =>
    (timeline = withArrival(timeline, message, stream));
  const steps = {
    live: (count) => Array.from({ length: count }, () => arrive(post())),
    miss(count) {
      Array.from({ length: count }, post);
      stream += 1;
    },
    echo: (number) =>
      server.length > 0 && arrive(server[number % server.length]),
    restart: () => (timeline = { ...latestPageOf(timeline), stream: null }),
    older() {
      const before = timeline.messages[0]?.id;
      if (timeline.continuousTo)
        timeline = withOlderPage(timeline, before, pageBefore(indexOf(before)));
    },
    fetch(meanwhile) {
      const { continuousTo } = timeline;
      const [began, end] = [stream, server.length];
      if (meanwhile % 3 === 1) steps.miss(2);
      if (meanwhile % 3 > 0) steps.live(2);
      timeline = fetchedDuring(
        continuousTo
          ? withMissed(timeline, server.slice(indexOf(continuousTo) + 1, end))
          : withLatestPage(timeline, pageBefore(end)),
        began,
        stream,
      );
    },
  };
  return { server, steps, indexOf, held: () => timeline };
}

test("whatever is missed, repeated or trimmed, the part called continuous has no gap", () => {
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(simulate().steps)),
    fc.nat(45),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 25, size: "max" }), (script) => {
      const { server, steps, indexOf, held } = simulate();
      for (const [name, number] of [...script, ["fetch", 0]]) {
        steps[name](number);
        const { messages, continuousTo, hasOlder } = held();
        if (!continuousTo) continue;
        const run = server.slice(
          hasOlder ? indexOf(messages[0].id) : 0,
          indexOf(continuousTo) + 1,
        );
        assert.deepEqual(messages.slice(0, run.length), run);
      }
      assert.equal(held().continuousTo, server.at(-1)?.id ?? null);
    }),
    { seed: 4, numRuns: 400 },
  );
});

test("a run ends at another sender, a pause, midnight in Japan or the unread line", () => {
  const at = (time) => Date.parse(`2027-01-06T${time}:00Z`);
  const messages = [
    ["a", "14:40"],
    ["a", "14:41"],
    ["b", "14:42"],
    ["b", "14:59"],
    ["b", "15:00"],
    ["b", "15:01"],
  ].map(([sender, time], index) => messageAt(index, sender, at(time)));
  const unread = firstUnreadOf(
    messages,
    { lastReadAt: messages[4].createdAt },
    "a",
  );
  assert.deepEqual(
    rowsOf(messages, unread).map((row) => [
      row.day,
      row.startsRun,
      row.endsRun,
      row.startsUnread,
    ]),
    [
      ["2027-01-06", true, false, false],
      [undefined, false, true, false],
      [undefined, true, true, false],
      [undefined, true, true, false],
      ["2027-01-07", true, true, false],
      [undefined, true, true, true],
    ],
  );
});

test("a search result starts at the sentence that matched", () => {
  const body =
    "22時に37.8度。\n水分は200ml\nインスリンは冷蔵庫。Call 119. Done";
  for (const [query, shown] of [
    ["ｲﾝｽﾘﾝ", "…インスリンは冷蔵庫。Call 119. Done"],
    ["冷蔵庫　水分", "…水分は200ml インスリンは冷蔵庫。Call 119. Done"],
    ["DONE", "…Done"],
    ["37.8", body.replaceAll("\n", " ")],
    ["mlいんすりん", body.replaceAll("\n", " ")],
  ])
    assert.equal(fromFirstMatch(body, query), shown);
});
