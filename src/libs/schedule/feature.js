export default { name: "schedule" };
