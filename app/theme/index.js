export { colors, gradients, tints } from "./colors";
export { radii, shadows, space } from "./shapes";
export { fontFiles, typeStyles } from "./type";
