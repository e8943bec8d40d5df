import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import PageBody from "../../components/PageBody";
import { useAnnouncement } from "../../components/useAnnouncement";
import { useSession } from "../../hooks/session";
import common from "../../strings/common";
import words from "../../strings/pay";
import FrozenBanner from "../card/FrozenBanner";

const ICONS = {
  unreachable: "cloud-offline-outline",
  replaced: "phone-portrait-outline",
  frozen: "snow-outline",
};

/** Why there is no code, and what the shopper can do instead. */
export default function NoCode({ pay: { view, last, send }, onShowMemberCard }) {
  const { memberCard } = useSession();
  const { title, message, action = common.tryAgain } = words.troubles[view];
  useAnnouncement(title);
  const buttons = (
    <>
      <Button label={action} onPress={() => send("retried")} />
      <Button look="outline" label={words.showMemberCard} onPress={onShowMemberCard} />
    </>
  );
  return (
    <PageBody footer={buttons}>
      <EmptyState
        icon={ICONS[view]}
        title={title}
        message={last ? words.outcomeUnknown : message}
      />
      <FrozenBanner card={{ memberCard, snapshot: { frozen: view === "frozen" } }} />
    </PageBody>
  );
}
