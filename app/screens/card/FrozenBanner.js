import Banner from "../../components/Banner";
import words from "../../strings/memberCard";

/** Says that the card from `useCard` is frozen, and whom to contact; nothing when it is not. */
export default function FrozenBanner({ card: { snapshot, memberCard } }) {
  return (
    <Banner
      icon="snow-outline"
      message={snapshot?.frozen && words.frozen(memberCard?.support_contact)}
    />
  );
}
