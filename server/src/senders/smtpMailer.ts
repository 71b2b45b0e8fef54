import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

const TIMEOUT_MS = 30_000;

interface SmtpSettings {
  /** `smtp://user:password@host:587`, or `smtps://` for TLS from the first byte. */
  url: string;
  from: string;
  /** A certificate authority to trust in place of the system's. */
  ca?: string;
}

export const smtpMailer = ({ url, from, ca }: SmtpSettings): Mailer => {
  const { protocol, hostname, port, username, password } = new URL(url);
  const transport = createTransport({
    host: hostname,
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    // Without this, nodemailer sends in the clear to a server that offers no TLS.
    requireTLS: true,
    tls: { ca },
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    send: async (mail) => {
      await transport.sendMail({ ...mail, from });
    },
  };
};
