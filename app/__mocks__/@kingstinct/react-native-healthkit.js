import { fakeHealth } from "../../testing/healthStore";

// This user prefers pounds and feet, which is what a query gets unless it names a unit.
const QUANTITIES = {
  Height: ["height", ({ value }, unit) => (unit === "m" ? value : value * 3.28)],
  BodyMass: ["weight", ({ value }, unit) => (unit === "kg" ? value : value * 2.2)],
  BodyFatPercentage: ["fat", ({ value }) => value / 100],
  BodyMassIndex: ["bmi", ({ value }) => value],
  BloodPressureSystolic: ["pressure", ({ high }) => high],
  BloodPressureDiastolic: ["pressure", ({ low }) => low],
};

export function isHealthDataAvailable() {
  if (!fakeHealth.isLinked) throw new Error("NitroModules are not supported in Expo Go");
  return fakeHealth.isSupported;
}

/** Resolves true whatever the user chose. */
export async function requestAuthorization({ toShare }) {
  if (toShare) throw new Error("Asked to write");
  if (!fakeHealth.allowed) await fakeHealth.prompt();
  return true;
}

export async function queryQuantitySamples(id, { unit, limit, ascending, filter }) {
  if (!fakeHealth.allowed) throw new Error("Authorization not determined");
  const [kind, quantityOf] = QUANTITIES[id.replace("HKQuantityTypeIdentifier", "")];
  if (!fakeHealth.allowed.includes(kind)) return [];
  const { startDate = 0, endDate = Infinity } = filter?.date ?? {};
  const all = fakeHealth.between(kind, startDate, endDate);
  return (ascending ? all : all.reverse())
    .slice(0, limit || undefined)
    .map((record) => ({ quantity: quantityOf(record, unit), unit, startDate: record.at }));
}

export const getMostRecentQuantitySample = async (id, unit) =>
  (await queryQuantitySamples(id, { unit, limit: 1 }))[0];
