import { Text } from "react-native";
import { colors, typeStyles } from "../theme";

const HEADINGS = ["greeting", "title", "heading"];

/** All text. `kind` names a type style and `tone` a colour of the theme. */
export default function Txt({ kind = "body", tone = "text", center, style, ...rest }) {
  return (
    <Text
      role={HEADINGS.includes(kind) ? "heading" : undefined}
      style={[typeStyles[kind], { color: colors[tone] }, center && { textAlign: "center" }, style]}
      {...rest}
    />
  );
}
