import { useWindowDimensions } from "react-native";
import { symbolWidth } from "../utils/symbolWidth";
import Modules from "./Modules";

const QUIET = { x: 10, y: 0 };
const BARS_MM = 55;
const SCANNER_WINDOW_MM = 60;

// No system reports its true density; these are the largest points that phones and tablets have.
const pointsPerMillimetre = ({ width, height }) =>
  (Math.min(width, height) >= 600 ? 132 : 153) / 25.4;

/** The server's `barcode`. It may be as wide as the screen: its quiet zones are the margins. */
export default function Barcode({ barcode: { modules }, label, height }) {
  const screen = useWindowDimensions();
  const count = modules.length + 2 * QUIET.x;
  const millimetres = Math.min(SCANNER_WINDOW_MM, (BARS_MM * count) / modules.length);
  const limit = Math.min(screen.width, millimetres * pointsPerMillimetre(screen));
  const width = symbolWidth(count, limit, screen.scale);
  return <Modules {...{ label, modules, width, height }} columns={modules.length} quiet={QUIET} />;
}
