export default {
  name: "schedule",
  dashboard: () => ({
    events: { items: [], total: 0 },
    shifts: { items: [], total: 0 },
  }),
};
