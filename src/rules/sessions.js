import * as v from "valibot";
import { cleanEmail } from "../helpers/typedInput.js";
import { atMost, id } from "./fields.js";
import { locationCode, locationRecord } from "./locations.js";
import { userRecord } from "./people.js";

// Loose on purpose: old mobile-carrier addresses have doubled and trailing dots.
export const email = v.pipe(
  v.string(),
  v.transform(cleanEmail),
  v.nonEmpty("required"),
  v.regex(/^[^\s@]+@[^\s@]+$/, "email_format"),
  atMost(254),
);

export const credentials = v.object({
  email,
  password: v.pipe(v.string(), v.nonEmpty("required")),
});
export const signInRequest = v.object({ locationCode, ...credentials.entries });
export const refreshRequest = v.object({ refreshToken: id });

export const tokenPair = v.object({ accessToken: id, refreshToken: id });
export const grantRecord = v.object({ ...tokenPair.entries, user: userRecord });
export const profileRecord = v.object({
  user: userRecord,
  location: locationRecord,
});
