import { createStore } from "../utils/createStore";
import { DAY } from "../utils/japanTime";

/** Stands in for the phone's settings: whether they are showing, and their one switch. */
export const areSettingsOpen = createStore(false);
export const isAllowed = createStore(false);

// Oldest first, four days apart, ending today. There is no BMI, as on Android.
const SERIES = [
  ["height", "m", [1.68]],
  ["weight", "kg", [63.8, 63.5, 63.6, 63.1, 62.9, 63, 62.6, 62.4]],
  ["body_fat", "%", [21.5]],
  ["systolic", "mmHg", [126, 122, 128, 121, 119, 123, 120, 118]],
  ["diastolic", "mmHg", [82, 80, 83, 79, 78, 80, 77, 76]],
];

/** The local HealthSource, with fixed values; `useHealth` describes the interface. */
export const healthSource = {
  async read() {
    if (!isAllowed.get()) return { access: "denied" };
    const readings = SERIES.flatMap(([metric, unit, values]) =>
      values.map((value, index) => ({
        metric,
        value,
        unit,
        measured_at: Date.now() - (values.length - 1 - index) * 4 * DAY,
      })),
    );
    return { access: "granted", readings };
  },

  openSettings: () => areSettingsOpen.set(true),
};
