import { fakeHealth } from "../testing/healthStore";

const TYPES = {
  Height: ["height", ({ value }) => ({ height: { inMeters: value } })],
  Weight: ["weight", ({ value }) => ({ weight: { inKilograms: value, inPounds: value * 2.2 } })],
  BodyFat: ["fat", ({ value }) => ({ percentage: value })],
  BloodPressure: [
    "pressure",
    ({ high, low }) => ({
      systolic: { inMillimetersOfMercury: high },
      diastolic: { inMillimetersOfMercury: low },
    }),
  ],
};

const isGranted = (type) => fakeHealth.allowed?.includes(TYPES[type][0]);

export function getSdkStatus() {
  if (!fakeHealth.isLinked) throw new Error("The package doesn't seem to be linked");
  return Promise.resolve(fakeHealth.isSupported ? 3 : 2);
}

export async function initialize() {
  if (!fakeHealth.isSupported) throw new Error("Service not available");
  return true;
}

export const getGrantedPermissions = async () =>
  Object.keys(TYPES)
    .filter(isGranted)
    .map((recordType) => ({ accessType: "read", recordType }));

export async function requestPermission(permissions) {
  for (const { accessType, recordType } of permissions) {
    const isKnown = recordType in TYPES || recordType === "ReadHealthDataHistory";
    if (!isKnown || accessType !== "read") throw new Error(`Asked to ${accessType} ${recordType}`);
  }
  await fakeHealth.prompt();
  return getGrantedPermissions();
}

export async function readRecords(type, options) {
  if (!isGranted(type)) throw Object.assign(new Error("Denied"), { code: "PERMISSION_ERROR" });
  const { timeRangeFilter, ascendingOrder = true, pageSize = 1000, pageToken = 0 } = options;
  const [kind, fieldsOf] = TYPES[type];
  const { startTime, endTime } = timeRangeFilter;
  const all = fakeHealth.between(kind, new Date(startTime), new Date(endTime));
  if (!ascendingOrder) all.reverse();
  const end = Number(pageToken) + pageSize;
  return {
    records: all
      .slice(Number(pageToken), end)
      .map((record) => ({ time: record.at.toISOString(), ...fieldsOf(record) })),
    pageToken: end < all.length ? String(end) : null,
  };
}

export function openHealthConnectSettings() {
  fakeHealth.settingsOpened++;
}
