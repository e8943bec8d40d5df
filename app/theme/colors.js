export const colors = {
  primary: "#9D00FF",
  primaryDarker: "#7B00CC",
  primaryDeepest: "#5C0099",
  page: "#FBF7FF",
  card: "#FFFFFF",
  lilac: "#F4E9FF",
  outline: "#F3E8FF",
  divider: "#F1E8F8",
  disc: "#F7AEF8",
  text: "#1A1A1A",
  muted: "#666666",
  link: "#C82081",
  good: "#047B56",
  bad: "#D1203A",
  fieldEdge: "#929292",
  disabled: "#E8E8E8",
  scrim: "rgba(0, 0, 0, 0.45)",
  onViolet: "#FFFFFF",
  onVioletSoft: "rgba(255, 255, 255, 0.92)",
  onVioletFaint: "rgba(255, 255, 255, 0.18)",
  // Scanners need the full contrast.
  symbolInk: "#000000",
  symbolPaper: "#FFFFFF",
};

/** An ink and the fill that it sits on, for tiles, banners and tags. */
export const tints = {
  violet: { ink: colors.primary, fill: colors.lilac },
  blue: { ink: "#2563EB", fill: "#DBEAFE" },
  pink: { ink: "#CB1461", fill: "#FFE1F0" },
  amber: { ink: "#9A6306", fill: "#FFF1CF" },
  warning: { ink: "#92400E", fill: "#FFFBEB" },
  good: { ink: "#065F46", fill: "#ECFDF5" },
  error: { ink: colors.bad, fill: "#FEF2F2" },
};

export const gradients = {
  money: [colors.primary, colors.primaryDarker],
  code: [colors.primaryDeepest, colors.primaryDarker, colors.primary],
};
