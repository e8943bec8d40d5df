import nodemailer from "nodemailer";

/** Something with `send({to, subject, text})`, or null when no SMTP server is set. */
export function createMailer({ SMTP_URL, MAIL_FROM }) {
  if (!SMTP_URL) return null;
  const transport = nodemailer.createTransport({
    url: SMTP_URL,
    connectionTimeout: 4000,
    greetingTimeout: 4000,
    socketTimeout: 8000,
  });
  return {
    send: ({ to, subject, text }) =>
      transport.sendMail({ from: MAIL_FROM, to: { address: to }, subject, text }),
  };
}
