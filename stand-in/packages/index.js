export default { name: "packages" };
