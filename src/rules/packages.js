import * as v from "valibot";

export const PACKAGE_IDS = [
  "welfare",
  "creative",
  "construction",
  "accounting",
  "hr",
  "crm",
  "reservations",
  "inventory",
  "inspection",
  "attendance",
  "knowledge",
];

export const launchRecord = v.looseObject({ url: v.string() });

const WEB_ORIGIN = /^(https?):\/\/([^/?#]+)/i;
const DEFAULT_PORTS = { http: /:80$/, https: /:443$/ };
const OPENS_OUTSIDE = /^(https?:\/\/|mailto:|tel:)/i;

// Everything up to the path is compared, so a user name or a backslash can only make two origins differ.
export function originOf(url) {
  const [, scheme, host] = WEB_ORIGIN.exec(url.toLowerCase()) ?? [];
  return scheme && `${scheme}://${host.replace(DEFAULT_PORTS[scheme], "")}`;
}

// Where a link on a package's page may open: "inside", "outside" or "nowhere".
export function placeOfLink(url, backendUrl) {
  const origin = originOf(url);
  if (origin && origin === originOf(backendUrl)) return "inside";
  return OPENS_OUTSIDE.test(url) ? "outside" : "nowhere";
}
