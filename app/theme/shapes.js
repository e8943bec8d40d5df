export const radii = {
  thumbnail: 12,
  tile: 16,
  field: 18,
  card: 20,
  group: 24,
  sheet: 26,
  pill: 30,
};

export const space = { tight: 6, small: 8, medium: 10, gap: 12, gutter: 18, touch: 44 };

export const shadows = {
  low: { boxShadow: "0 2px 4px rgba(157, 0, 255, 0.08)" },
  high: { boxShadow: "0 4px 8px rgba(157, 0, 255, 0.12)" },
};
