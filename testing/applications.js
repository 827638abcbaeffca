export const EXPENSES = "00000001-0003-4000-8000-000000000001";
export const TAXI = { purpose: "タクシー代", amount: 12800 };

// Straight through the API, as an account from `standIn.signIn` at sakura.
export const draftAs = (account, values = TAXI, typeId = EXPENSES) =>
  account.post("/applications", { typeId, values });

export async function applyAs(account, values, typeId) {
  const { id } = await draftAs(account, values, typeId);
  return account.post(`/applications/${id}/submit`);
}

export const decideAs = (
  account,
  { id },
  step,
  decision = "approve",
  comment,
) =>
  account.call("POST", `/applications/${id}/decisions`, {
    step,
    decision,
    comment,
  });

// Changes a sample seed, so that one person holds both steps of sakura's expenses.
export function withOneApproverTwice(seed) {
  const [expenses] = seed.locations[0].applicationTypes;
  expenses.approverChain[1] = expenses.approverChain[0];
  return seed;
}
