import { present } from "./records.js";

const BOXES = {
  "to-approve": {
    from: "applications",
    where: ["waitingOn = :me"],
    orderBy: ["submittedAt", "applications.rowid"],
  },
  mine: {
    from: "applications",
    where: ["applicantId = :me"],
    orderBy: ["updatedAt", "applications.rowid"],
    descending: true,
  },
  decided: {
    from: "approvalActions AS own CROSS JOIN applications ON applications.id = own.applicationId",
    where: [
      "own.approverId = :me",
      `NOT EXISTS (SELECT 1 FROM approvalActions AS later
         WHERE later.applicationId = own.applicationId AND later.step > own.step AND +later.approverId = :me)`,
    ],
    orderBy: ["own.at", "own.rowid"],
    descending: true,
  },
};

export const boxListing = ({ db, user }, { box, status }) => ({
  ...BOXES[box],
  select: "applications.*",
  where: [...BOXES[box].where, status && "status = :status"],
  values: { me: user.id, status },
  search:
    "applications.searchKey || ' ' || (SELECT searchKey FROM users WHERE users.id = applicantId)",
  present: (row) => present(db, row),
});
