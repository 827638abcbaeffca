export default {
  name: "approvals",
  dashboard: () => ({ approvals: { items: [], total: 0 } }),
};
