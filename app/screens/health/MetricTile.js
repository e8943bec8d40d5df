import { StyleSheet, View } from "react-native";
import Card from "../../components/Card";
import IconTile from "../../components/IconTile";
import Txt from "../../components/Txt";
import words from "../../strings/health";
import { space } from "../../theme";
import { shortDate } from "../../utils/japanTime";
import { METRICS, shownValue, withUnit } from "./metrics";

function dateOf({ measured_at, isCalculated }) {
  return isCalculated ? words.calculated(shortDate(measured_at)) : shortDate(measured_at);
}

export default function MetricTile({ metric, reading }) {
  const { icon, tint, unit } = METRICS[metric];
  const name = words.metrics[metric];
  const spoken = reading ? [withUnit(metric, reading), dateOf(reading)] : [words.noData];
  return (
    <Card
      accessible
      role="group"
      accessibilityLabel={[name, ...spoken].join(", ")}
      style={styles.tile}
    >
      <View style={styles.top}>
        <IconTile icon={icon} tint={tint} size={32} />
        <Txt kind="label" style={styles.name}>
          {name}
        </Txt>
      </View>
      {reading ? (
        <View>
          <Txt kind="figure">
            {shownValue(metric, reading)}
            {unit ? <Txt kind="caption" tone="muted">{` ${unit}`}</Txt> : null}
          </Txt>
          <Txt kind="caption" tone="muted">
            {dateOf(reading)}
          </Txt>
        </View>
      ) : (
        <Txt tone="muted">{words.noData}</Txt>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: "40%", padding: space.gap },
  top: { flexDirection: "row", alignItems: "center", gap: space.small },
  name: { flex: 1 },
});
