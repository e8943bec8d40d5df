import { useState } from "react";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Page from "../../components/Page";
import { useRegistration } from "../../hooks/useRegistration";
import common from "../../strings/common";
import words from "../../strings/registration";
import CardForm from "./CardForm";
import LockNotice from "./LockNotice";

export default function RegisterCardScreen({ navigation }) {
  // Kept here, so that the number is still there when a lock lifts.
  const [number, setNumber] = useState("");
  const goHome = () => navigation.popTo("Tabs", { screen: "Home" });
  const registration = useRegistration(() => navigation.isFocused() && goHome());
  const { lock, otherCard } = registration;

  function startOver() {
    setNumber("");
    registration.leaveLock();
  }

  if (otherCard) {
    return (
      <Page title={common.registerCard}>
        <EmptyState
          icon="card-outline"
          title={words.linkedTitle}
          message={words.linkedMessage(otherCard.card_number_masked.slice(-4))}
        >
          <Button label={words.toHome} onPress={goHome} />
          <Button
            look="outline"
            label={words.toSettings}
            onPress={() => navigation.navigate("Settings")}
          />
        </EmptyState>
      </Page>
    );
  }
  if (lock === undefined) return <Page title={common.registerCard} />;
  if (lock) return <LockNotice lock={lock} onHome={goHome} onAnotherCard={startOver} />;
  return (
    <CardForm
      number={number}
      onNumber={setNumber}
      registration={registration}
      onScan={() => navigation.navigate("ScanCard")}
    />
  );
}
