/** The greatest width up to `limit` points that gives each module a whole number of pixels. */
export const symbolWidth = (moduleCount, limit, pixelRatio) =>
  (Math.max(1, Math.floor((limit * pixelRatio) / moduleCount)) * moduleCount) / pixelRatio;
