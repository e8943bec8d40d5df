import { deferred } from "../../navigation/deferred";
import words from "../../strings/common";

export default [
  { name: "Stores", path: "stores", isTab: true, load: () => require("./StoresScreen").default },
  { name: "Store", path: "stores/:id", load: () => require("./StoreScreen").default },
  {
    name: "MyStores",
    path: "my-stores",
    needs: "card",
    title: words.myStores,
    load: deferred("MyStoresScreen"),
  },
];
