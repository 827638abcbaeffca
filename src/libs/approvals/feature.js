export default { name: "approvals" };
