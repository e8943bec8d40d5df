// A rate has at most four decimal places, so in ten-thousandths it is a whole number.
const SCALE = 10_000;
const scaled = (rate) => Math.round(rate * SCALE);

export const isExactRate = (rate) => scaled(rate) / SCALE === rate;

/** floor(points × rate) in whole numbers: floating point would make 100 × 0.57 into 56. */
export const atRate = (points, rate) =>
  Number((BigInt(points) * BigInt(scaled(rate))) / BigInt(SCALE));
