export default { name: "administration" };
