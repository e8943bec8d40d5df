/** How each metric is shown. `scale` turns the stored unit into the shown one. */
export const METRICS = {
  height: { icon: "resize-outline", tint: "blue", unit: "cm", decimals: 1, scale: 100 },
  weight: { icon: "scale-outline", tint: "violet", unit: "kg", decimals: 1 },
  body_fat: { icon: "water-outline", tint: "amber", unit: "%", decimals: 1 },
  bmi: { icon: "body-outline", tint: "violet", unit: "", decimals: 1 },
  systolic: { icon: "heart-outline", tint: "pink", unit: "mmHg", decimals: 0 },
  diastolic: { icon: "pulse-outline", tint: "blue", unit: "mmHg", decimals: 0 },
};

export function shownValue(metric, { value }) {
  const { scale = 1, decimals } = METRICS[metric];
  return (value * scale).toFixed(decimals);
}

export const withUnit = (metric, reading) =>
  `${shownValue(metric, reading)} ${METRICS[metric].unit}`.trim();
