import { useState } from "react";
import { meRead, patchMe } from "../../api/account";
import Banner from "../../components/Banner";
import RowGroup from "../../components/RowGroup";
import SwitchRow from "../../components/SwitchRow";
import { askForPush } from "../../hooks/push";
import { entryOf, fillEntry } from "../../hooks/readCache";
import { useWrite } from "../../hooks/useWrite";
import words from "../../strings/settings";

const TOGGLES = [
  { setting: "notify_flyers", icon: "newspaper-outline", tint: "pink" },
  { setting: "notify_news", icon: "megaphone-outline", tint: "violet" },
  { setting: "notify_coupons", icon: "pricetags-outline", tint: "amber" },
];

export default function Notifications({ user }) {
  return (
    <RowGroup title={words.notifications}>
      {TOGGLES.map(({ setting, ...look }) => (
        <Toggle key={setting} setting={setting} saved={user[setting]} look={look} />
      ))}
    </RowGroup>
  );
}

/** Moves at once, and moves back if the server does not take the change. */
function Toggle({ setting, saved, look }) {
  const [wanted, setWanted] = useState(saved);
  const save = useWrite(async (value) => {
    setWanted(value);
    await patchMe({ [setting]: value });
    // The reply may be older than another switch's, so only this setting is taken as saved.
    const me = entryOf(meRead);
    fillEntry(me, { ...me.state.get().data, [setting]: value });
    if (value) askForPush();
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
