import * as v from "valibot";
import { Failure, noAnswer } from "./failure.js";

const listsWithBadRows = new WeakSet();

// A page that is not JSON came from something in between, such as a Wi-Fi portal.
export function readReply(schema, body, report) {
  if (typeof body !== "object" || body === null) throw noAnswer();
  const { success, output } = v.safeParse(schema, body);
  if (!success) {
    report("bad_reply");
    throw new Failure("bad_reply", { status: 502 });
  }
  for (const list of [output, ...Object.values(output)])
    if (listsWithBadRows.has(list?.items)) report("bad_row");
  return output;
}

const rows = (record) =>
  v.pipe(
    v.array(v.unknown()),
    v.transform((items) => {
      const good = items
        .map((item) => v.safeParse(record, item))
        .filter(({ success }) => success)
        .map(({ output }) => output);
      if (good.length < items.length) listsWithBadRows.add(good);
      return good;
    }),
  );

export const pageOf = (record) =>
  v.looseObject({
    items: rows(record),
    nextCursor: v.nullish(v.string(), null),
  });

export const previewOf = (record) =>
  v.looseObject({ items: rows(record), total: v.number() });

export async function everyPage(loadPage) {
  const items = [];
  let cursor;
  do {
    const page = await loadPage({ cursor, limit: 200 });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
