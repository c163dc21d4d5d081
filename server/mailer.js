const TIMEOUT_MS = 10_000;

/** Sends `{to, subject, text}` through the operator's SMTP server. */
export function createMailer({ url, from }) {
  const timeouts = {
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  return {
    async send(message) {
      // Loaded on first use, so that commands and start-up do not wait for it.
      const { createTransport } = await import('nodemailer');
      return createTransport({ url, ...timeouts }, { from }).sendMail(message);
    },
  };
}
