import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Line, Polyline, Text } from "react-native-svg";
import Card from "../../components/Card";
import Tag from "../../components/Tag";
import Txt from "../../components/Txt";
import words from "../../strings/health";
import { colors, space, tints, typeStyles } from "../../theme";
import { dailyReadings } from "../../utils/healthFigures";
import { shortDate } from "../../utils/japanTime";
import { METRICS, withUnit } from "./metrics";

const HEIGHT = 170;
const INSET = { left: 34, right: 6, top: 10, bottom: 26 };
const STEPS = [1, 2, 5, 10, 20, 50, 100];
const LABEL = { fill: colors.muted, fontSize: 11, fontFamily: typeStyles.caption.fontFamily };

/** Round values that enclose the readings, at least two and lowest first. */
function gridOf(values) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const step = STEPS.find((size) => most - least <= size * 3) ?? Math.ceil((most - least) / 3);
  const [first, last] = [Math.ceil(least / step) - 1, Math.floor(most / step) + 1];
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}

/** One line for each of `metrics`, with a point for each day of `span` that has a reading. */
export default function TrendChart({ title, metrics, readings, span }) {
  const lines = metrics
    .map((metric) => ({ metric, days: dailyReadings(readings, metric, span.from) }))
    .filter(({ days }) => days.length > 0);
  return (
    <Card>
      <Txt kind="heading">{title}</Txt>
      {lines.length > 0 ? (
        <>
          <View style={styles.legend}>
            {lines.map(({ metric }) => (
              <Tag
                key={metric}
                tint={METRICS[metric].tint}
                label={`${words.metrics[metric]} (${METRICS[metric].unit})`}
              />
            ))}
          </View>
          <Plot lines={lines} span={span} />
        </>
      ) : (
        <Txt tone="muted">{words.noRecentData}</Txt>
      )}
    </Card>
  );
}

function Plot({ lines, span }) {
  const [width, setWidth] = useState(250);
  const grid = gridOf(lines.flatMap(({ days }) => days.map(({ value }) => value)));
  const [right, bottom] = [width - INSET.right, HEIGHT - INSET.bottom];
  const x = (time) =>
    INSET.left + ((time - span.from) / (span.to - span.from)) * (right - INSET.left);
  const y = (value) =>
    bottom - ((value - grid[0]) / (grid.at(-1) - grid[0])) * (bottom - INSET.top);
  const summary = lines.map(({ metric, days }) =>
    words.trend(words.metrics[metric], withUnit(metric, days[0]), withUnit(metric, days.at(-1))),
  );

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={summary.join(", ")}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        {grid.map((value) => (
          <G key={value} y={y(value)}>
            <Line x1={INSET.left} x2={right} stroke={colors.disabled} strokeDasharray="4 3" />
            <Text x={INSET.left - 8} y={4} textAnchor="end" {...LABEL}>
              {value}
            </Text>
          </G>
        ))}
        <Text x={INSET.left} y={HEIGHT - 4} {...LABEL}>
          {shortDate(span.from)}
        </Text>
        <Text x={right} y={HEIGHT - 4} textAnchor="end" {...LABEL}>
          {shortDate(span.to)}
        </Text>
        {lines.map(({ metric, days }) => {
          const { ink } = tints[METRICS[metric].tint];
          const points = days.map(({ measured_at, value }) => [x(measured_at), y(value)]);
          return (
            <G key={metric} fill={ink}>
              <Polyline points={points.join(" ")} fill="none" stroke={ink} strokeWidth={2} />
              {points.map(([cx, cy]) => (
                <Circle key={cx} cx={cx} cy={cy} r={3} />
              ))}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", gap: space.tight },
});
