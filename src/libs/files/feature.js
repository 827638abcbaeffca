export default { name: "files" };
