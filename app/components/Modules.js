import { useMemo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors } from "../theme";

/** One rectangle for each run of dark modules. */
function outline(modules, columns) {
  let path = "";
  for (let y = 0; y * columns < modules.length; y++) {
    for (const run of modules.slice(y * columns, (y + 1) * columns).matchAll(/1+/g)) {
      path += `M${run.index} ${y}h${run[0].length}v1h-${run[0].length}z`;
    }
  }
  return path;
}

/** Draws rows of modules, black on white, inside `quiet: {x, y}` modules of margin. */
export default function Modules({ label, modules, columns, quiet, width, height }) {
  const path = useMemo(() => outline(modules, columns), [modules, columns]);
  const box = [-quiet.x, -quiet.y, columns + 2 * quiet.x, modules.length / columns + 2 * quiet.y];
  // Svg rounds a numeric size down to whole points, which would blur the bars; a View does not.
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={label}
      accessibilityIgnoresInvertColors
      style={{ width, height, alignSelf: "center", backgroundColor: colors.symbolPaper }}
    >
      <Svg width="100%" height="100%" viewBox={box.join(" ")} preserveAspectRatio="none">
        <Path d={path} fill={colors.symbolInk} shapeRendering="crispEdges" />
      </Svg>
    </View>
  );
}
