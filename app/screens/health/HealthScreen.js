import { StyleSheet, View } from "react-native";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import Page from "../../components/Page";
import ReadStatus from "../../components/ReadStatus";
import Txt from "../../components/Txt";
import { useHealth } from "../../hooks/useHealth";
import common from "../../strings/common";
import words from "../../strings/health";
import { space } from "../../theme";
import { latestReading } from "../../utils/healthFigures";
import { METRICS } from "./metrics";
import MetricTile from "./MetricTile";
import SettingsStandIn from "./SettingsStandIn";
import TrendChart from "./TrendChart";

export default function HealthScreen() {
  const health = useHealth();
  return (
    <Page title={common.health} onRefresh={health.refresh}>
      {health.readings ? <Figures {...health} /> : <NoFigures {...health} />}
      <Card>
        <Txt kind="strong" role="heading">
          {words.privacyTitle}
        </Txt>
        <Txt kind="note" tone="muted">
          {words.privacy}
        </Txt>
      </Card>
      <SettingsStandIn onChange={health.refresh} />
    </Page>
  );
}

function NoFigures({ access, refresh, openSettings }) {
  if (!access || access === "failed") {
    return <ReadStatus read={{ error: access && { message: words.failed }, refresh }} />;
  }
  const title = access === "denied" ? words.deniedTitle : words.unsupportedTitle;
  return (
    <EmptyState icon="heart-outline" tint="pink" title={title} message={words[access]}>
      <Button label={common.openSettings} onPress={openSettings} />
    </EmptyState>
  );
}

function Figures({ access, readings, span, openSettings }) {
  // Some metrics may be allowed and others not, so the way to the settings is always there.
  const toSettings = <Button look="outline" label={common.openSettings} onPress={openSettings} />;
  const mayBeDenied = access === "unknown";
  return (
    <>
      {mayBeDenied ? <Banner tint="warning" message={words.unknown} /> : null}
      {mayBeDenied ? toSettings : null}
      <View style={styles.tiles}>
        {Object.keys(METRICS).map((metric) => (
          <MetricTile key={metric} metric={metric} reading={latestReading(readings, metric)} />
        ))}
      </View>
      <TrendChart title={words.weightChart} metrics={["weight"]} readings={readings} span={span} />
      <TrendChart
        title={words.pressureChart}
        metrics={["systolic", "diastolic"]}
        readings={readings}
        span={span}
      />
      {mayBeDenied ? null : toSettings}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.medium },
});
