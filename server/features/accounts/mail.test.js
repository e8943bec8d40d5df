import assert from "node:assert/strict";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { SMTPServer } from "smtp-server";
import { assertRefused } from "../../testing/client.js";
import { startServer } from "../../testing/servers.js";

test("sign-in mail goes by SMTP, and a refusal by the mail server is reported", async (t) => {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    onRcptTo: ({ address }, session, done) =>
      done(address.startsWith("gone") ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo[0].address, raw: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  t.after(() => smtp.close());
  const { api, logs, close } = await startServer({
    live: true,
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      PUBLIC_URL: "https://members.example.com/",
    },
  });
  t.after(close);

  const email = "smtp@example.com";
  assert.equal((await api.post("/v1/auth/magic-link", { email })).status, 202);
  assert.equal(received[0].to, email);
  const body = received[0].raw.replaceAll("=\r\n", "").replaceAll("=3D", "=");
  assert.match(body, /https:\/\/members\.example\.com\/link\?token=[\w-]{43}/);
  const code = /app: (\d{8})/.exec(body)[1];
  assert.equal((await api.post("/v1/auth/magic-link/redeem", { email, code })).status, 200);

  const refused = await api.post("/v1/auth/magic-link", { email: "gone@example.com" });
  assertRefused(refused, 503, "mail_failed");
  assert.doesNotMatch(logs.join(""), /example\.com/);
});
