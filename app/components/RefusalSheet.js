import Sheet from "./Sheet";

/** Tells why something was not done, in the server's words; nothing when there is no `error`. */
export default function RefusalSheet({ title, error, onClose }) {
  if (!error) return null;
  return (
    <Sheet
      icon="alert-circle-outline"
      tint="error"
      title={title}
      message={error.message}
      onClose={onClose}
    />
  );
}
