// Pending applications that cannot finish without this person: theirs now, or at a later step.
export const countWaitingOn = (db, userId) =>
  db.value(
    `SELECT count(*) FROM applications WHERE status = 'pending' AND EXISTS
       (SELECT 1 FROM json_each(approverChain) WHERE value = :userId AND key >= currentStep)`,
    { userId },
  );
