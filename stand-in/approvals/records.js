import { formatNumber } from "../../src/helpers/numbers.js";
import { searchKey } from "../../src/helpers/search.js";
import { currentApprover } from "../../src/rules/applications.js";
import { attachedFiles } from "../../src/rules/applicationValues.js";

export const migrations = [
  `CREATE TABLE applicationTypes (id TEXT PRIMARY KEY, name TEXT NOT NULL, fields JSON TEXT NOT NULL, approverChain JSON TEXT NOT NULL);
   CREATE TABLE applications (id TEXT PRIMARY KEY, typeId TEXT NOT NULL, typeName TEXT NOT NULL, fields JSON TEXT NOT NULL,
     approverChain JSON TEXT NOT NULL, applicantId TEXT NOT NULL, "values" JSON TEXT NOT NULL, status TEXT NOT NULL,
     currentStep INTEGER NOT NULL, waitingOn TEXT, submittedAt TEXT, updatedAt TEXT NOT NULL, searchKey TEXT NOT NULL);
   CREATE INDEX applicationsWaiting ON applications (waitingOn, submittedAt) WHERE waitingOn IS NOT NULL;
   CREATE INDEX applicationsOfApplicant ON applications (applicantId, updatedAt);
   CREATE INDEX applicationsByStatus ON applications (status, applicantId, updatedAt);
   CREATE TABLE approvalActions (id TEXT PRIMARY KEY, applicationId TEXT NOT NULL, step INTEGER NOT NULL, approverId TEXT NOT NULL,
     decision TEXT NOT NULL, comment TEXT, at TEXT NOT NULL, UNIQUE (applicationId, step));
   CREATE INDEX actionsOfApprover ON approvalActions (approverId, at);
   CREATE TABLE applicationFiles (applicationId TEXT NOT NULL, fileId TEXT NOT NULL, PRIMARY KEY (applicationId, fileId));
   CREATE INDEX applicationsOfFile ON applicationFiles (fileId);`,
  // A key's spaces keep its fields apart, so they must outlast the folding.
  "UPDATE applications SET searchKey = replace(search_key(replace(searchKey, ' ', char(1))), char(1), ' ')",
];

export const formOf = ({ id, name, fields, approverChain }) => ({
  typeId: id,
  typeName: name,
  fields,
  approverChain,
});

export const present = (db, { waitingOn, ...application }) => ({
  ...application,
  actions: db.all(
    "SELECT * FROM approvalActions WHERE applicationId = :id ORDER BY step",
    { id: application.id },
  ),
});

const wordsOf = ({ fields, values }) =>
  fields
    .filter(({ type }) => type !== "file")
    .flatMap(({ name }) => {
      const value = values[name];
      if (typeof value === "number") return [`${value}`, formatNumber(value)];
      return typeof value === "string" ? [value] : [];
    });

export const detachFiles = (db, id) =>
  db.run("DELETE FROM applicationFiles WHERE applicationId = :id", { id });

// The one way to write an application, so that what is derived from it never falls behind.
export function saveApplication(db, { actions, ...application }) {
  const row = db.upsert("applications", {
    ...application,
    waitingOn: currentApprover(application),
    searchKey: searchKey(application.typeName, ...wordsOf(application)),
  });
  detachFiles(db, row.id);
  for (const { fileId } of attachedFiles(row))
    db.upsert("applicationFiles", { applicationId: row.id, fileId });
  return present(db, row);
}

export const applicationsWithFile = (db, fileId) =>
  db.all(
    "SELECT applications.* FROM applicationFiles JOIN applications ON id = applicationId WHERE fileId = :fileId",
    { fileId },
  );
