import { postMagicLink, postRedeem, postSignIn } from "../api/account";
import { savedValue } from "../device/storage";
import { beginSession } from "./session";

// Scoped to the account, so that signing in or out forgets it.
const askedFor = savedValue("account", "link asked for");

export const signInWithPassword = async (email, password) =>
  beginSession(await postSignIn({ email, password }));

export async function askForLink(email) {
  // Noted first, because the mail goes out even when the reply is lost.
  askedFor.write(email);
  await postMagicLink(email);
}

/** The address for which this phone last asked for a link, if any. */
export const addressAskedFor = askedFor.read;

/** Takes `{email, code}` or `{email, token}`; the server refuses a token of another address. */
export async function signInWithMail(proof) {
  beginSession(await postRedeem(proof));
  askedFor.remove();
}
