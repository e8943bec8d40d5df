import { StyleSheet, View } from "react-native";
import Banner from "../../components/Banner";
import Barcode from "../../components/Barcode";
import Card from "../../components/Card";
import Facts from "../../components/Facts";
import PageBody from "../../components/PageBody";
import ReadStatus from "../../components/ReadStatus";
import Txt from "../../components/Txt";
import { useIsShort } from "../../components/useIsShort";
import { useSession } from "../../hooks/session";
import { useCard } from "../../hooks/useCard";
import { useMask } from "../../hooks/useMask";
import { useStayAwake } from "../../hooks/useTillDisplay";
import common from "../../strings/common";
import words from "../../strings/memberCard";
import { colors, space } from "../../theme";
import { recentTime } from "../../utils/japanTime";
import { inFours, spokenInFours, withCommas, yen } from "../../utils/numbers";
import FrozenBanner from "./FrozenBanner";

/** Drawn from what the phone has saved; the network only freshens the figures below it. */
export default function MemberCardPanel() {
  const card = useCard();
  const { memberCard, snapshot, home } = card;
  const { memberCardError } = useSession();
  const isShort = useIsShort();
  useStayAwake();

  if (!memberCard) {
    return (
      <PageBody>
        <ReadStatus read={{ ...home, data: null, error: home.error ?? memberCardError }} />
      </PageBody>
    );
  }
  return (
    <PageBody>
      <View style={[styles.code, isShort && styles.snug]}>
        <Txt kind="overline" tone="muted" center>
          {words.showAtTill}
        </Txt>
        <Barcode barcode={memberCard.barcode} label={words.barcode} height={isShort ? 104 : 128} />
        <Txt
          kind="figure"
          center
          accessibilityLabel={words.number(spokenInFours(memberCard.card_number))}
        >
          {inFours(memberCard.card_number)}
        </Txt>
      </View>
      <FrozenBanner card={card} />
      {snapshot ? <Figures snapshot={snapshot} home={home} /> : null}
    </PageBody>
  );
}

function Figures({ snapshot, home }) {
  const mask = useMask();
  const age = words.outOfDate(recentTime(snapshot.fetched_at));
  const rows = [
    [common.balance, mask(yen(snapshot.balance_yen))],
    [common.points, mask(withCommas(snapshot.points))],
    [words.couponsReady, String(home.data.coupons_ready)],
  ];
  return (
    <>
      <Card style={styles.figures}>
        <Facts rows={rows} />
      </Card>
      {home.isCurrent ? null : (
        <Banner
          tint="warning"
          icon={home.error ? "cloud-offline-outline" : "time-outline"}
          message={home.error ? `${words.offline} ${age}` : age}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  code: { gap: 22, paddingTop: 48, paddingBottom: space.gutter },
  snug: { gap: space.gap, paddingTop: space.gap, paddingBottom: 0 },
  figures: { backgroundColor: colors.page },
});
