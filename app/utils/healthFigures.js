import { japanDay } from "./japanTime";

const inOrder = (readings, metric) =>
  readings
    .filter((reading) => reading.metric === metric)
    .sort((one, other) => one.measured_at - other.measured_at);

/** A metric's newest reading, if any. A missing BMI is worked out from height and weight. */
export function latestReading(readings, metric) {
  const stored = inOrder(readings, metric).at(-1);
  if (stored || metric !== "bmi") return stored;
  const [height, weight] = ["height", "weight"].map((part) => latestReading(readings, part));
  if (!height?.value || !weight) return undefined;
  return {
    value: weight.value / height.value ** 2,
    measured_at: Math.max(height.measured_at, weight.measured_at),
    isCalculated: true,
  };
}

/** The last reading of each day from `since` on, oldest first. */
export function dailyReadings(readings, metric, since) {
  const recent = inOrder(readings, metric).filter(({ measured_at }) => measured_at >= since);
  return [...new Map(recent.map((reading) => [japanDay(reading.measured_at), reading])).values()];
}
