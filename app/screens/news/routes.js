export default [
  { name: "News", path: "news", isTab: true, load: () => require("./NewsScreen").default },
  { name: "Notice", path: "news/:id", load: () => require("./NoticeScreen").default },
];
