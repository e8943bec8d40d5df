import { useEffect, useState } from "react";
import { deleteMe, postSignOutEverywhere } from "../../api/account";
import Button from "../../components/Button";
import Row from "../../components/Row";
import RowGroup from "../../components/RowGroup";
import Sheet from "../../components/Sheet";
import { endSession, session, signOut } from "../../hooks/session";
import { useWrite } from "../../hooks/useWrite";
import words from "../../strings/settings";

// Unlike signing out of this phone, these two are done only once the server says so.
const ON_THE_SERVER = [
  {
    texts: words.everywhere,
    icon: "phone-portrait-outline",
    send: postSignOutEverywhere,
    endsAs: "left",
  },
  { texts: words.deletion, icon: "trash-outline", send: deleteMe, endsAs: "deleted" },
];

export default function WaysOut() {
  const [chosen, setChosen] = useState(null);
  const [isLeaving, setLeaving] = useState(false);
  return (
    <>
      <RowGroup>
        {ON_THE_SERVER.map((way) => (
          <Row
            key={way.endsAs}
            icon={way.icon}
            tint="pink"
            title={way.texts.action}
            onPress={() => setChosen(way)}
          />
        ))}
      </RowGroup>
      <Button
        look="danger"
        icon="log-out-outline"
        label={words.signOut}
        onPress={() => setLeaving(true)}
      />
      {chosen ? <Confirmation {...chosen} onClose={() => setChosen(null)} /> : null}
      {isLeaving ? (
        <Sheet
          icon="log-out-outline"
          tint="pink"
          title={words.signOutTitle}
          message={words.signOutMessage}
          confirm={{ look: "danger", label: words.signOut, onPress: signOut }}
          onClose={() => setLeaving(false)}
        />
      ) : null}
    </>
  );
}

function Confirmation({ texts, icon, send, endsAs, onClose }) {
  const [wasUnanswered, setUnanswered] = useState(false);
  const leave = useWrite(async () => {
    await send().catch((error) => {
      if (error.code === "unreachable") setUnanswered(true);
      throw error;
    });
    endSession(endsAs);
  });

  // When the reply was lost, a session that the server no longer knows means that it worked.
  useEffect(() => {
    if (wasUnanswered)
      return session.subscribe(({ ended }) => ended === "expired" && endSession(endsAs));
  }, [wasUnanswered, endsAs]);

  return (
    <Sheet
      icon={icon}
      tint="pink"
      title={texts.title}
      message={texts.message}
      error={leave.error}
      confirm={{ look: "danger", label: texts.action, isBusy: leave.isBusy, onPress: leave.run }}
      onClose={onClose}
    />
  );
}
