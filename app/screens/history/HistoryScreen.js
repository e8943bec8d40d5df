import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { monthRead } from "../../api/history";
import EmptyState from "../../components/EmptyState";
import Page from "../../components/Page";
import PagedList from "../../components/PagedList";
import Pills from "../../components/Pills";
import RoundButton from "../../components/RoundButton";
import Txt from "../../components/Txt";
import { useCard } from "../../hooks/useCard";
import { useList } from "../../hooks/useList";
import common from "../../strings/common";
import words from "../../strings/history";
import { space } from "../../theme";
import { japanDay, monthTitle } from "../../utils/japanTime";
import TransactionRow from "./TransactionRow";

const optionsOf = (anyLabel, labels) => [
  { value: null, label: anyLabel },
  ...Object.entries(labels).map(([value, label]) => ({ value, label })),
];
const CHANNELS = optionsOf(words.anyChannel, words.channels);
const KINDS = optionsOf(words.anyKind, words.kinds);

function monthBefore(instant, count) {
  const [year, month] = japanDay(instant).split("-");
  return new Date(Date.UTC(year, month - 1 - count)).toISOString().slice(0, 7);
}

export default function HistoryScreen() {
  const [monthsBack, setMonthsBack] = useState(0);
  const [channel, setChannel] = useState(null);
  const [kind, setKind] = useState(null);
  // The server's time says which month it is, since the phone's clock may be wrong.
  const month = monthBefore(useCard().snapshot?.fetched_at, monthsBack);
  const list = useList(monthRead(month));

  // The phone filters the whole month itself, so the filters work offline too.
  const isFiltered = Boolean(channel || kind);
  const items = list.items?.filter(
    (item) => (!channel || item.channel === channel) && (!kind || item.kind === kind),
  );
  useEffect(() => {
    if (isFiltered && !list.moreError) list.loadMore();
  });

  const header = (
    <>
      <View style={styles.months}>
        <RoundButton
          icon="chevron-back"
          label={words.earlier}
          onPress={() => setMonthsBack(monthsBack + 1)}
        />
        <Txt kind="heading" center aria-live="polite" style={styles.month}>
          {monthTitle(month)}
        </Txt>
        <RoundButton
          icon="chevron-forward"
          label={words.later}
          disabled={monthsBack === 0}
          onPress={() => setMonthsBack(monthsBack - 1)}
        />
      </View>
      <Pills label={words.channel} options={CHANNELS} value={channel} onChange={setChannel} />
      <Pills label={words.kind} options={KINDS} value={kind} onChange={setKind} />
    </>
  );
  return (
    <Page title={common.history} scrolls={false}>
      <PagedList
        list={list}
        items={items}
        header={header}
        renderItem={(item, index) => <TransactionRow transaction={item} above={items[index - 1]} />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={isFiltered ? words.noMatchTitle : words.emptyTitle}
            message={isFiltered ? words.noMatchMessage : words.emptyMessage}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: "row", alignItems: "center", gap: space.gap },
  month: { flex: 1 },
});
