export default { name: "notes" };
