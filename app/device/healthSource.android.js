import * as HealthConnect from "react-native-health-connect";
import { duringPrompt } from "./presence";
import { savedValue } from "./storage";
import { openSystemSettings } from "./systemSettings";

const AVAILABLE = 3;

// Health Connect has no BMI, and asking for a type that it does not know crashes the app.
const METRICS_IN = {
  Height: ({ height }) => [["height", height.inMeters, "m"]],
  Weight: ({ weight }) => [["weight", weight.inKilograms, "kg"]],
  BodyFat: ({ percentage }) => [["body_fat", percentage, "%"]],
  BloodPressure: ({ systolic, diastolic }) => [
    ["systolic", systolic.inMillimetersOfMercury, "mmHg"],
    ["diastolic", diastolic.inMillimetersOfMercury, "mmHg"],
  ],
};

const savedHasAsked = savedValue("phone", "has-asked-for-health");

async function isSupported() {
  try {
    return (await HealthConnect.getSdkStatus()) === AVAILABLE;
  } catch {
    // Expo Go lacks the native module.
    return false;
  }
}

async function askOnce() {
  if (await savedHasAsked.read()) return;
  // Without the history, a height entered over 30 days ago stays hidden.
  const wanted = [...Object.keys(METRICS_IN), "ReadHealthDataHistory"];
  await duringPrompt(() =>
    HealthConnect.requestPermission(
      wanted.map((recordType) => ({ accessType: "read", recordType })),
    ),
  );
  savedHasAsked.write(true);
}

const until = (start, end) => ({
  operator: "between",
  startTime: start.toISOString(),
  endTime: end.toISOString(),
});

async function recordsOf(type, since) {
  const timeRangeFilter = until(since, new Date());
  const recent = [];
  let pageToken;
  do {
    const page = await HealthConnect.readRecords(type, { timeRangeFilter, pageToken });
    recent.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  if (recent.length > 0) return recent;

  const older = await HealthConnect.readRecords(type, {
    timeRangeFilter: until(new Date(0), since),
    ascendingOrder: false,
    pageSize: 1,
  });
  return older.records;
}

async function readingsOf(type, since) {
  return (await recordsOf(type, since)).flatMap((record) =>
    METRICS_IN[type](record).map(([metric, value, unit]) => ({
      metric,
      value,
      unit,
      measured_at: new Date(record.time).getTime(),
    })),
  );
}

/** The HealthSource over Health Connect; `useHealth` describes the interface. */
export const healthSource = {
  async read(since) {
    if (!(await isSupported())) return { access: "unsupported" };
    await HealthConnect.initialize();
    await askOnce();
    const granted = (await HealthConnect.getGrantedPermissions())
      .map(({ recordType }) => recordType)
      .filter((type) => type in METRICS_IN);
    if (granted.length === 0) return { access: "denied" };
    const readings = await Promise.all(granted.map((type) => readingsOf(type, since)));
    return { access: "granted", readings: readings.flat() };
  },

  openSettings: async () =>
    (await isSupported()) ? HealthConnect.openHealthConnectSettings() : openSystemSettings(),
};
