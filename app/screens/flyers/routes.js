import { deferred } from "../../navigation/deferred";

export default [
  {
    name: "Flyer",
    path: "flyers/:id",
    // A sideways drag moves the flyer; only one from the screen's edge goes back.
    options: { fullScreenGestureEnabled: false },
    load: deferred("FlyerScreen"),
  },
  { name: "FlyerPdf", load: () => require("./FlyerPdfScreen").default },
];
