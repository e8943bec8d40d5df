import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/**
 * A real mail server on loopback: `{url, received, close}`. Each letter is `{to, body}`, and
 * an address that starts with "gone" is refused.
 */
export async function startSmtp() {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    onRcptTo: ({ address }, session, done) =>
      done(address.startsWith("gone") ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const body = (await text(stream)).replaceAll("=\r\n", "").replaceAll("=3D", "=");
      received.push({ to: envelope.rcptTo[0].address, body });
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const url = `smtp://127.0.0.1:${smtp.server.address().port}`;
  return { url, received, close: () => smtp.close() };
}
