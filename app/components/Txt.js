import { Platform, Text } from "react-native";
import { colors, typeStyles } from "../theme";

const HEADINGS = ["greeting", "title", "heading"];

// Centred lines are evened out, so that Japanese does not end on a character or two by themselves.
const CENTRED = {
  textAlign: "center",
  ...Platform.select({ web: { textWrap: "balance", wordBreak: "auto-phrase" } }),
};

/** All text. `kind` names a type style and `tone` a colour of the theme. */
export default function Txt({ kind = "body", tone = "text", center, style, ...rest }) {
  return (
    <Text
      role={HEADINGS.includes(kind) ? "heading" : undefined}
      textBreakStrategy={center ? "balanced" : undefined}
      lineBreakStrategyIOS={center ? "push-out" : undefined}
      style={[typeStyles[kind], { color: colors[tone] }, center && CENTRED, style]}
      {...rest}
    />
  );
}
