import { createTransport } from 'nodemailer';

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const TIMEOUT_MS = 20_000;

/** Mail is plain text, so a member's text needs no escaping. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  send(mail: Mail): Promise<void>;
}

export function isTlsRequired(smtpUrl: string): boolean {
  return !LOOPBACK_HOSTNAME.test(new URL(smtpUrl).hostname);
}

export function createMailSender(smtpUrl: string, from: string): MailSender {
  const requireTLS = isTlsRequired(smtpUrl);
  const transport = createTransport({
    url: smtpUrl,
    requireTLS,
    ignoreTLS: !requireTLS,
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
