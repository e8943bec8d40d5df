import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "../../testing/client.js";
import { startServer } from "../../testing/servers.js";
import { startSmtp } from "../../testing/smtp.js";

test("sign-in mail goes by SMTP, and a refusal by the mail server is reported", async (t) => {
  const smtp = await startSmtp();
  t.after(smtp.close);
  const { api, logs, close } = await startServer({
    live: true,
    settings: {
      SMTP_URL: smtp.url,
      PUBLIC_URL: "https://members.example.com/",
    },
  });
  t.after(close);

  const email = "smtp@example.com";
  assert.equal((await api.post("/v1/auth/magic-link", { email })).status, 202);
  const [{ to, body }] = smtp.received;
  assert.equal(to, email);
  assert.match(body, /https:\/\/members\.example\.com\/link\?token=[\w-]{43}/);
  const code = /app: (\d{8})/.exec(body)[1];
  assert.equal((await api.post("/v1/auth/magic-link/redeem", { email, code })).status, 200);

  const refused = await api.post("/v1/auth/magic-link", { email: "gone@example.com" });
  assertRefused(refused, 503, "mail_failed");
  assert.doesNotMatch(logs.join(""), /example\.com/);
});
