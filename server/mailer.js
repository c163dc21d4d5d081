import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;

/** Sends `{to, subject, text}` through the operator's SMTP server. */
export function createMailer({ url, from }) {
  const timeouts = {
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  const transport = nodemailer.createTransport({ url, ...timeouts }, { from });
  return { send: (message) => transport.sendMail(message) };
}
