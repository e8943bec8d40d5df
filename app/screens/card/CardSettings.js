import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { deleteCard } from "../../api/card";
import Banner from "../../components/Banner";
import Row from "../../components/Row";
import RowGroup from "../../components/RowGroup";
import Sheet from "../../components/Sheet";
import { forgetCard } from "../../hooks/session";
import { useCard } from "../../hooks/useCard";
import { useWrite } from "../../hooks/useWrite";
import common from "../../strings/common";
import homeWords from "../../strings/home";
import words from "../../strings/registration";

/** The card's group in Settings: unlinking when there is a card, registering when there is none. */
export default function CardSettings() {
  const navigation = useNavigation();
  const { isLinked, snapshot, memberCard } = useCard();
  const [isAsking, setAsking] = useState(false);
  const [wasUnlinked, setUnlinked] = useState(false);
  const unlink = useWrite(async () => {
    await deleteCard();
    forgetCard();
  });

  function close() {
    setAsking(false);
    unlink.clearError();
  }

  // Judged by the card's going, since Home's refresh also wipes it when the reply is lost.
  if (isAsking && !isLinked) {
    close();
    setUnlinked(true);
  }

  const lastDigits = (snapshot?.card_number_masked ?? memberCard?.card_number)?.slice(-4);
  return (
    <>
      <RowGroup title={common.plasticCard}>
        {isLinked ? (
          <Row
            icon="unlink-outline"
            tint="pink"
            title={words.unlink}
            caption={homeWords.cardEnding(lastDigits)}
            onPress={() => setAsking(true)}
          />
        ) : (
          <Row
            icon="card-outline"
            title={common.registerCard}
            onPress={() => navigation.navigate("RegisterCard")}
          />
        )}
      </RowGroup>
      <Banner tint="good" message={wasUnlinked && !isLinked && words.unlinked} />
      {isAsking ? (
        <Sheet
          icon="unlink-outline"
          tint="pink"
          title={words.unlinkTitle}
          message={words.unlinkMessage}
          error={unlink.error}
          confirm={{
            look: "danger",
            label: words.unlinkConfirm,
            isBusy: unlink.isBusy,
            onPress: unlink.run,
          }}
          onClose={close}
        />
      ) : null}
    </>
  );
}
