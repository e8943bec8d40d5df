import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { meRead, patchMe } from "../../api/account";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import RowGroup from "../../components/RowGroup";
import SwitchRow from "../../components/SwitchRow";
import { openSystemSettings } from "../../device/systemSettings";
import { entryOf, fillEntry } from "../../hooks/readCache";
import { useWrite } from "../../hooks/useWrite";
import common from "../../strings/common";
import words from "../../strings/settings";
import { space } from "../../theme";
import { usePushAccess } from "./usePushAccess";

const TOGGLES = [
  { setting: "notify_flyers", icon: "newspaper-outline", tint: "pink" },
  { setting: "notify_news", icon: "megaphone-outline", tint: "violet" },
  { setting: "notify_coupons", icon: "pricetags-outline", tint: "amber" },
];

export default function Notifications({ user }) {
  const [access, ask] = usePushAccess();
  const isWanted = TOGGLES.some(({ setting }) => user[setting]);
  const remedy = {
    unasked: { label: words.allowPushes, onPress: ask },
    blocked: { label: common.openSettings, onPress: openSystemSettings },
  }[access];
  return (
    <RowGroup title={words.notifications}>
      {isWanted && remedy ? (
        <View style={styles.access}>
          <Banner tint="warning" icon="notifications-off-outline" message={words.access[access]} />
          <Button look="outline" {...remedy} />
        </View>
      ) : null}
      {TOGGLES.map(({ setting, ...look }) => (
        <Toggle key={setting} setting={setting} saved={user[setting]} look={look} onEnabled={ask} />
      ))}
    </RowGroup>
  );
}

/** Moves at once, and moves back if the server does not take the change. */
function Toggle({ setting, saved, look, onEnabled }) {
  const [wanted, setWanted] = useState(saved);
  const save = useWrite(async (value) => {
    setWanted(value);
    await patchMe({ [setting]: value });
    // The reply may be older than another switch's, so only this setting is taken as saved.
    const me = entryOf(meRead);
    fillEntry(me, { ...me.state.get().data, [setting]: value });
    if (value) onEnabled();
  });
  return (
    <>
      <SwitchRow
        {...look}
        {...words.toggles[setting]}
        value={save.isBusy ? wanted : saved}
        onChange={save.run}
      />
      <Banner message={wanted !== saved && save.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({ access: { gap: space.medium, paddingVertical: 14 } });
