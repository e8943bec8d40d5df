import { useWindowDimensions } from "react-native";
import { symbolWidth } from "../utils/symbolWidth";
import Modules from "./Modules";

const QUIET = { x: 4, y: 4 };

/** The server's `qr`, at most `maxSide` points across with its quiet zone. */
export default function QrCode({ qr: { size, modules }, label, maxSide }) {
  const side = symbolWidth(size + 2 * QUIET.x, maxSide, useWindowDimensions().scale);
  return (
    <Modules
      label={label}
      modules={modules}
      columns={size}
      quiet={QUIET}
      width={side}
      height={side}
    />
  );
}
