import { locationRecord } from "../rules/locations.js";
import { grantRecord, profileRecord, tokenPair } from "../rules/sessions.js";
import { path } from "./http.js";

export const findLocation = (request, code, signal) =>
  request({ url: path`/locations/${code}`, signal, reply: locationRecord });

export const logIn = (request, data) =>
  request({
    method: "POST",
    url: "/auth/login",
    data,
    reply: grantRecord,
  }).catch((error) => {
    // There is no session yet, so a 401 with no name of its own is about the password.
    if (error.code === "session_expired") error.code = "invalid_credentials";
    throw error;
  });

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
