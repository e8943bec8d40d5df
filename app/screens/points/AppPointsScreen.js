import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { pointEventsRead, pointsRead, rewardsRead } from "../../api/points";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import PageBody from "../../components/PageBody";
import PagedList from "../../components/PagedList";
import Pills from "../../components/Pills";
import ReadStatus from "../../components/ReadStatus";
import Row from "../../components/Row";
import RowGroup from "../../components/RowGroup";
import Txt from "../../components/Txt";
import { useCard } from "../../hooks/useCard";
import { useList } from "../../hooks/useList";
import { useRead } from "../../hooks/useRead";
import common from "../../strings/common";
import words from "../../strings/points";
import { colors, space } from "../../theme";
import CouponCard from "../coupons/CouponCard";
import ExchangeSheet from "./ExchangeSheet";
import LoyaltyForm from "./LoyaltyForm";
import PointEventRow from "./PointEventRow";
import PointsHeader from "./PointsHeader";
import RankBlock from "./RankBlock";
import { useExchange } from "./useExchange";

const TABS = [
  { value: "exchange", label: words.exchange },
  { value: "history", label: words.history },
];

export default function AppPointsScreen({ navigation }) {
  const [tab, setTab] = useState("exchange");
  const [typed, setTyped] = useState("");
  const isHistory = tab === "history";
  const points = useRead(pointsRead);
  const list = useList(isHistory ? pointEventsRead : rewardsRead);
  const needsCard = useCard().isLinked === false;
  const exchange = useExchange();

  const renderEvent = (event) => <PointEventRow event={event} />;
  const renderReward = (reward) => (
    <CouponCard coupon={reward}>
      <Button
        look="outline"
        label={reward.owned ? words.owned : words.getFor(common.pointCount(reward.point_cost))}
        hint={reward.title}
        disabled={reward.owned || needsCard || reward.point_cost > points.data.balance}
        onPress={() => exchange.propose({ reward, app_points: reward.point_cost })}
      />
    </CouponCard>
  );

  function finishExchange() {
    setTyped("");
    exchange.close();
  }

  const header = points.data && (
    <View style={styles.header}>
      <ReadStatus read={points} />
      <RankBlock points={points.data} />
      <WaysToEarn onOpen={navigation.navigate} />
      <Pills label={common.appPoints} options={TABS} value={tab} onChange={setTab} />
      {isHistory ? null : (
        <>
          <LoyaltyForm
            points={points.data}
            needsCard={needsCard}
            typed={typed}
            onType={setTyped}
            onQuote={exchange.propose}
          />
          <Txt kind="heading">{words.rewards}</Txt>
        </>
      )}
    </View>
  );
  const empty = isHistory ? (
    <EmptyState icon="star-outline" title={words.noEventsTitle} message={words.noEventsMessage} />
  ) : (
    <Txt tone="muted">{words.noRewards}</Txt>
  );
  // One warning of stale data, at the top, is enough for the page.
  const error = points.error && list.data ? undefined : list.error;
  const refresh = () => Promise.all([points.refresh(), list.refresh()]);

  return (
    <View style={styles.page}>
      <PointsHeader balance={points.data?.balance} />
      <PageBody scrolls={!points.data}>
        {points.data ? (
          <PagedList
            list={{ ...list, error, refresh }}
            header={header}
            empty={empty}
            renderItem={isHistory ? renderEvent : renderReward}
          />
        ) : (
          <ReadStatus read={{ ...points, refresh }} />
        )}
      </PageBody>
      {exchange.offer ? <ExchangeSheet exchange={exchange} onDone={finishExchange} /> : null}
    </View>
  );
}

function WaysToEarn({ onOpen }) {
  return (
    <RowGroup>
      <Row
        icon="clipboard-outline"
        tint="blue"
        title={common.surveys}
        caption={words.surveysCaption}
        onPress={() => onOpen("Surveys")}
      />
      <Row
        icon="people-outline"
        tint="pink"
        title={common.referFriend}
        caption={words.referralCaption}
        onPress={() => onOpen("Referral")}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: { gap: space.gap, paddingTop: space.gutter },
});
