import Card from "../../components/Card";
import Facts from "../../components/Facts";
import RefusalSheet from "../../components/RefusalSheet";
import Sheet from "../../components/Sheet";
import common from "../../strings/common";
import words from "../../strings/points";
import { withCommas } from "../../utils/numbers";

/** The confirmation of `useExchange`'s offer, and then how it ended. */
export default function ExchangeSheet({ exchange, onDone }) {
  const { offer, confirm, close, isBusy, isDone, error } = exchange;
  const { reward, app_points, exchange_rate, loyalty_points } = offer;
  const gain = reward ? reward.title : words.loyaltyCount(withCommas(loyalty_points));

  if (isDone) {
    return (
      <Sheet
        icon="checkmark"
        tint="good"
        title={words.doneTitle}
        message={reward ? words.rewardReady : words.credited(gain)}
        onClose={onDone}
      />
    );
  }
  if (error?.status < 500) {
    return <RefusalSheet title={words.refusedTitle} error={error} onClose={close} />;
  }
  const facts = [
    [words.youGive, withCommas(app_points)],
    ...(reward ? [] : [[words.rate, `× ${exchange_rate}`]]),
    [words.youGet, gain],
  ];
  return (
    <Sheet
      icon="swap-horizontal"
      title={words.confirmTitle}
      message={words.confirmMessage}
      error={error}
      confirm={{ label: error ? common.tryAgain : words.exchange, isBusy, onPress: confirm }}
      onClose={close}
    >
      <Card>
        <Facts rows={facts} />
      </Card>
    </Sheet>
  );
}
