// By default a silent server would hold up each message for ten minutes.
const SILENCE_MS = 30_000;

/** Sends plain-text mail through the operator's SMTP server. */
export async function createSmtpMail({ smtpUrl, mailFrom, operatorName }, silenceMs = SILENCE_MS) {
  const { createTransport } = await import("nodemailer");
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: 10_000,
    socketTimeout: silenceMs,
  });
  const from = { name: operatorName, address: mailFrom };
  return {
    send: ({ to, subject, text }) =>
      transport.sendMail({ from, to: { name: "", address: to }, subject, text }),
  };
}
