import { shiftRecord } from "../rules/shifts.js";
import { everyPage, pageOf } from "./replies.js";

const shiftPage = pageOf(shiftRecord);

export const listShifts = (request, from, to) =>
  everyPage((page) =>
    request({
      url: "/shifts",
      params: { from, to, ...page },
      reply: shiftPage,
    }),
  );
