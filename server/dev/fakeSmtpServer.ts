import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '../src/gateways/mailSender.js';

interface FakeSmtpServer {
  url: string;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that passes each message to `onMail` and delivers nothing. */
export async function startFakeSmtpServer(onMail: (mail: Mail) => void, port = 0): Promise<FakeSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) onMail({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}

export function extractSignInCode({ text }: Mail): string | undefined {
  return /sign-in code is (\d{6})/.exec(text)?.[1];
}
