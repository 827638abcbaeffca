export default { name: "notifications" };
