import { StyleSheet, View } from "react-native";
import Card from "../../components/Card";
import IconTile from "../../components/IconTile";
import Row from "../../components/Row";
import Txt from "../../components/Txt";
import words from "../../strings/history";
import { radii, space } from "../../theme";
import { dateAndTime, japanDay, shortDate } from "../../utils/japanTime";
import { yen } from "../../utils/numbers";

const LOOKS = {
  in: { icon: "arrow-down", tint: "good", tone: "good" },
  out: { icon: "arrow-up", tint: "pink", tone: "bad" },
  declined: { icon: "close", tint: "amber", tone: "muted" },
};

/** One transaction, under a heading when the row `above` it is from another day. */
export default function TransactionRow({ transaction, above }) {
  const { occurred_at, amount_yen, kind, channel } = transaction;
  const isDeclined = transaction.status === "declined";
  const direction = amount_yen > 0 ? "in" : "out";
  const { icon, tint, tone } = LOOKS[isDeclined ? "declined" : direction];
  const signed = `${direction === "in" ? "+" : ""}${yen(amount_yen)}`;
  const startsDay = !above || japanDay(above.occurred_at) !== japanDay(occurred_at);

  const figures = (
    <View style={styles.figures}>
      {isDeclined ? (
        <Txt kind="label" tone="bad">
          {words.declined}
        </Txt>
      ) : null}
      <Txt kind="strong" tone={tone} style={isDeclined && styles.struck}>
        {isDeclined ? yen(Math.abs(amount_yen)) : signed}
      </Txt>
      <Txt kind="caption" tone="muted">
        {words.balanceAfter(yen(transaction.balance_after_yen))}
      </Txt>
    </View>
  );
  return (
    <>
      {startsDay ? (
        <Txt kind="overline" tone="muted" role="heading" style={styles.day}>
          {shortDate(occurred_at)}
        </Txt>
      ) : null}
      <Card accessible style={styles.card}>
        <Row
          leading={<IconTile icon={icon} tint={tint} size={34} />}
          title={transaction.store_name}
          caption={`${words.kinds[kind]} · ${words.channels[channel]}\n${dateAndTime(occurred_at)}`}
          trailing={figures}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: space.small },
  card: { paddingVertical: 0, paddingHorizontal: space.medium, borderRadius: radii.tile },
  figures: { alignItems: "flex-end", maxWidth: "45%" },
  struck: { textDecorationLine: "line-through" },
});
