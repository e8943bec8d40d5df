import { useNavigation } from "@react-navigation/native";
import Button from "../components/Button";
import EmptyState from "../components/EmptyState";
import Page from "../components/Page";
import ReadStatus from "../components/ReadStatus";
import { useSession } from "../hooks/session";
import { useCard } from "../hooks/useCard";
import words from "../strings/common";

/** The one prompt that stands in for every screen that needs an account or a card. */
export default function Gate({ needs, title, children }) {
  const { account } = useSession();
  if (!account) {
    return (
      <Prompt
        title={title}
        icon="person-outline"
        heading={words.signInTitle}
        reason={words.signInReason}
        action={words.signIn}
        opens="SignIn"
        other={{ label: words.createAccount, opens: "SignUp" }}
      />
    );
  }
  return needs === "card" ? <CardGate title={title}>{children}</CardGate> : children;
}

function CardGate({ title, children }) {
  const { isLinked, home } = useCard();
  if (isLinked) return children;
  if (isLinked === undefined) {
    return (
      <Page title={title}>
        <ReadStatus read={home} />
      </Page>
    );
  }
  return (
    <Prompt
      title={title}
      icon="card-outline"
      heading={words.registerTitle}
      reason={words.registerReason}
      action={words.registerCard}
      opens="RegisterCard"
    />
  );
}

function Prompt({ title, icon, heading, reason, action, opens, other }) {
  const navigation = useNavigation();
  return (
    <Page title={title}>
      <EmptyState icon={icon} title={heading} message={reason}>
        <Button label={action} onPress={() => navigation.navigate(opens)} />
        {other ? (
          <Button
            look="outline"
            label={other.label}
            onPress={() => navigation.navigate(other.opens)}
          />
        ) : null}
      </EmptyState>
    </Page>
  );
}
