import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../theme";
import Card from "./Card";
import Txt from "./Txt";

/** One or more rows in a card, with dividers between them and perhaps a title above. */
export default function RowGroup({ title, children }) {
  return (
    <View style={styles.group}>
      {title ? <Txt kind="heading">{title}</Txt> : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.small },
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: 14, borderRadius: radii.group },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});
