import { useWindowDimensions } from "react-native";
import { symbolWidth } from "../utils/symbolWidth";
import Modules from "./Modules";

const QUIET = { x: 10, y: 0 };

// About 55 mm, to fit a till scanner's 60 mm window. A tablet's points are larger than a phone's.
const widestOn = ({ width, height }) =>
  Math.min(width, height) >= 600 ? 285 : Math.min(width, 345);

/** The server's `barcode`. It may be as wide as the screen: its quiet zones are the margins. */
export default function Barcode({ barcode: { modules }, label, height }) {
  const screen = useWindowDimensions();
  const width = symbolWidth(modules.length + 2 * QUIET.x, widestOn(screen), screen.scale);
  return <Modules {...{ label, modules, width, height }} columns={modules.length} quiet={QUIET} />;
}
