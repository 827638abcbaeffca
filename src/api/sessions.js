import { locationRecord } from "../rules/locations.js";
import { grantRecord, profileRecord, tokenPair } from "../rules/sessions.js";
import { path } from "./http.js";

export const findLocation = (request, code, signal) =>
  request({ url: path`/locations/${code}`, signal, reply: locationRecord });

export const logIn = (request, data) =>
  request({ method: "POST", url: "/auth/login", data, reply: grantRecord });

export const startDemo = (request, signal) =>
  request({
    method: "POST",
    url: "/auth/demo",
    data: {},
    signal,
    reply: grantRecord,
  });

export const refreshTokens = (request, refreshToken) =>
  request({
    method: "POST",
    url: "/auth/refresh",
    data: { refreshToken },
    reply: tokenPair,
  });

export const logOut = (request, refreshToken) =>
  request({ method: "POST", url: "/auth/logout", data: { refreshToken } });

export const readProfile = (request) =>
  request({ url: "/me", reply: profileRecord });
