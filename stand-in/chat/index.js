export default { name: "chat", dashboard: () => ({ unreadMessages: 0 }) };
