import Sheet from "../../components/Sheet";
import words from "../../strings/stores";

/** Tells why a `useWrite` on my stores failed, in the server's words. */
export default function NotChangedSheet({ write: { error, clearError } }) {
  if (!error) return null;
  return (
    <Sheet
      icon="alert-circle-outline"
      tint="pink"
      title={words.notChangedTitle}
      message={error.message}
      onClose={clearError}
    />
  );
}
