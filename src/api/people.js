import { personRecord } from "../rules/people.js";
import { everyPage, pageOf } from "./replies.js";

const peoplePage = pageOf(personRecord);

export const listPeople = (request) =>
  everyPage((params) => request({ url: "/people", params, reply: peoplePage }));
