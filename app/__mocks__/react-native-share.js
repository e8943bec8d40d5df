/** `outcome` is what becomes of the sheet: "shared", "cancelled" or "broken". */
export const fakeShareSheet = { outcome: "shared", messages: [] };

export default {
  async open({ message, failOnCancel = true }) {
    if (fakeShareSheet.outcome === "broken") throw new Error("not_available");
    fakeShareSheet.messages.push(message);
    const success = fakeShareSheet.outcome === "shared";
    if (!success && failOnCancel) throw new Error("User did not share");
    return { success };
  },
};
