export default [
  { name: "Home", path: "home", isTab: true, load: () => require("./HomeScreen").default },
];
