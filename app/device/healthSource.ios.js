import { duringPrompt } from "./presence";
import { openSystemSettings } from "./systemSettings";

// Without a unit HealthKit answers in the user's own, such as pounds. Its "%" is a fraction.
const QUANTITIES = [
  { metric: "height", name: "Height", unit: "m" },
  { metric: "weight", name: "BodyMass", unit: "kg" },
  { metric: "body_fat", name: "BodyFatPercentage", unit: "%", scale: 100 },
  { metric: "bmi", name: "BodyMassIndex", unit: "count" },
  { metric: "systolic", name: "BloodPressureSystolic", unit: "mmHg" },
  { metric: "diastolic", name: "BloodPressureDiastolic", unit: "mmHg" },
].map((quantity) => ({ ...quantity, id: `HKQuantityTypeIdentifier${quantity.name}` }));

function openHealthKit() {
  try {
    const kit = require("@kingstinct/react-native-healthkit");
    return kit.isHealthDataAvailable() ? kit : null;
  } catch {
    // In Expo Go the import itself throws.
    return null;
  }
}

async function readingsOf(kit, { metric, id, unit, scale = 1 }, since) {
  const recent = await kit.queryQuantitySamples(id, {
    unit,
    limit: 0,
    filter: { date: { startDate: since, endDate: new Date() } },
  });
  const samples = recent.length > 0 ? recent : [await kit.getMostRecentQuantitySample(id, unit)];
  return samples.filter(Boolean).map(({ quantity, startDate }) => ({
    metric,
    value: quantity * scale,
    unit,
    measured_at: startDate.getTime(),
  }));
}

/** The HealthSource over HealthKit; `useHealth` describes the interface. */
export const healthSource = {
  async read(since) {
    const kit = openHealthKit();
    if (!kit) return { access: "unsupported" };
    // This prompts only the first time, and has to come before any query.
    await duringPrompt(() => kit.requestAuthorization({ toRead: QUANTITIES.map(({ id }) => id) }));
    // iOS may leave a quantity out of its prompt, and then refuses to read that one.
    const results = await Promise.allSettled(
      QUANTITIES.map((quantity) => readingsOf(kit, quantity, since)),
    );
    if (results.every(({ status }) => status === "rejected")) throw results[0].reason;
    const readings = results.flatMap(({ value }) => value ?? []);
    // A refusal looks exactly like an empty store.
    return { access: readings.length > 0 ? "granted" : "unknown", readings };
  },

  openSettings: openSystemSettings,
};
