/** Opens the system's share sheet. Closing it unused is no failure; having none rejects. */
export async function shareText(message) {
  // Required here, because importing it throws in a build without its native module.
  await require("react-native-share").default.open({ message, failOnCancel: false });
}
