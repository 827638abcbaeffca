export default { name: "chat" };
