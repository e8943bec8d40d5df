import { StyleSheet, View } from "react-native";
import Txt from "../../components/Txt";
import common from "../../strings/common";
import { space } from "../../theme";

export default function Greeting({ title, line }) {
  return (
    <View style={styles.greeting}>
      <Txt kind="overline" tone="primary">
        {common.appName}
      </Txt>
      <Txt kind="greeting">{title}</Txt>
      {line ? <Txt tone="muted">{line}</Txt> : null}
    </View>
  );
}

const styles = StyleSheet.create({ greeting: { gap: space.tight } });
