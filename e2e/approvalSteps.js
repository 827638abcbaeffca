export async function approvalsOf(phone, who) {
  await phone.signIn("sakura", who);
  await phone.tab("Approvals").click();
  return phone;
}

export async function startExpenses(phone) {
  await phone.press("New application");
  await phone.press(/^経費精算.*→/);
}
