/** Sends plain-text mail through the operator's SMTP server. */
export async function createSmtpMail({ smtpUrl, mailFrom, operatorName }) {
  const { createTransport } = await import("nodemailer");
  const transport = createTransport({ url: smtpUrl, connectionTimeout: 10_000 });
  const from = { name: operatorName, address: mailFrom };
  return {
    send: ({ to, subject, text }) =>
      transport.sendMail({ from, to: { name: "", address: to }, subject, text }),
  };
}
