export const compare = (a, b) => Number(a > b) - Number(a < b);

export const byLatestChange = (a, b) => compare(b.updatedAt, a.updatedAt);

// Of two copies of one record, either of which may be missing.
export const newerOf = (one, other) =>
  !one || other?.updatedAt > one.updatedAt ? other : one;
