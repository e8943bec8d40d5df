import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { deleteMyStore, putMyStore, storeRead } from "../../api/stores";
import Banner from "../../components/Banner";
import RefusalSheet from "../../components/RefusalSheet";
import Row from "../../components/Row";
import RowGroup from "../../components/RowGroup";
import SwitchRow from "../../components/SwitchRow";
import { askForPush } from "../../hooks/push";
import { entryOf, fillEntry } from "../../hooks/readCache";
import { useSession } from "../../hooks/session";
import { useWrite } from "../../hooks/useWrite";
import common from "../../strings/common";
import words from "../../strings/stores";

/** Why a store cannot be saved, and the screen that mends it. */
const BLOCKS = {
  guest: { reason: words.needsSignIn, action: common.signIn, opens: "SignIn" },
  card_required: { reason: words.needsCard, action: common.registerCard, opens: "RegisterCard" },
  brand_limit: { reason: words.brandIsFull, action: common.myStores, opens: "MyStores" },
};

export default function SaveToggle({ store }) {
  const navigation = useNavigation();
  const { account } = useSession();
  const [attempt, setAttempt] = useState({});
  const block = BLOCKS[account ? store.my_store.blocked_by : "guest"];

  const write = useWrite(async (saved) => {
    setAttempt({ saved });
    const reply = await (saved ? putMyStore(store.id) : deleteMyStore(store.id));
    fillEntry(entryOf(storeRead(store.id)), { ...store, my_store: { saved, blocked_by: null } });
    setAttempt({ saved, awarded: reply?.awarded });
    if (saved) askForPush();
  });
  const isOn = write.isBusy ? attempt.saved : store.my_store.saved;

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={isOn ? "heart" : "heart-outline"}
          tint="pink"
          title={words.save}
          caption={block?.reason ?? words.saveBenefit}
          value={isOn}
          disabled={Boolean(block) || write.isBusy}
          onChange={write.run}
        />
        {block ? (
          <Row title={block.action} onPress={() => navigation.navigate(block.opens)} />
        ) : null}
      </RowGroup>
      <Banner tint="good" message={attempt.awarded > 0 ? common.earned(attempt.awarded) : null} />
      <RefusalSheet title={words.notChangedTitle} error={write.error} onClose={write.clearError} />
    </>
  );
}
