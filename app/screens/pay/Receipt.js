import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Facts from "../../components/Facts";
import Icon from "../../components/Icon";
import PageBody from "../../components/PageBody";
import Txt from "../../components/Txt";
import { useIsShort } from "../../components/useIsShort";
import { useAnnouncement } from "../../components/useAnnouncement";
import { feelSuccess } from "../../device/haptics";
import { useMask } from "../../hooks/useMask";
import { useGoBack } from "../../navigation/useGoBack";
import common from "../../strings/common";
import words from "../../strings/pay";
import { colors, space } from "../../theme";
import { dateAndTime } from "../../utils/japanTime";
import { yen } from "../../utils/numbers";

export default function Receipt({ pay: { receipt, send } }) {
  const { payment, isEarlier } = receipt;
  const close = useGoBack();
  const isShort = useIsShort();
  const mask = useMask();
  const amount = yen(-payment.amount_yen);
  useAnnouncement(words.spokenReceipt(amount, payment.store_name));
  useEffect(() => {
    feelSuccess();
  }, [payment.id]);

  const buttons = (
    <View style={styles.buttons}>
      <Button
        look="outline"
        label={words.payAgain}
        onPress={() => send("paidAgain")}
        style={styles.button}
      />
      <Button label={common.done} onPress={close} style={styles.button} />
    </View>
  );
  return (
    <PageBody footer={buttons} style={{ paddingTop: isShort ? space.gap : 40 }}>
      <Card isForm role="alert" style={isShort && styles.snug}>
        <View style={styles.head}>
          <View style={styles.halo}>
            <View style={styles.tick}>
              <Icon name="checkmark" size={30} color={colors.onViolet} />
            </View>
          </View>
          <Txt kind="title">{words.paid}</Txt>
          <Txt kind="amount">{amount}</Txt>
          {isEarlier ? (
            <Txt kind="caption" tone="muted" center>
              {words.earlier}
            </Txt>
          ) : null}
        </View>
        <Facts
          rows={[
            [words.store, payment.store_name],
            [words.time, dateAndTime(payment.occurred_at)],
            [words.balanceAfter, mask(yen(payment.balance_after_yen))],
            [words.reference, payment.id],
          ]}
        />
      </Card>
    </PageBody>
  );
}

const styles = StyleSheet.create({
  snug: { gap: 2, paddingVertical: space.gap },
  head: {
    alignItems: "center",
    paddingBottom: space.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  halo: {
    padding: space.medium,
    marginBottom: space.small,
    borderRadius: 38,
    backgroundColor: colors.lilac,
  },
  tick: { padding: 13, borderRadius: 28, backgroundColor: colors.primary },
  buttons: { flexDirection: "row", gap: space.medium },
  button: { flex: 1, paddingHorizontal: space.small },
});
