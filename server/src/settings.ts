import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';

import { attempt, pickBy } from 'es-toolkit';
import proxyAddr from 'proxy-addr';
import { z } from 'zod';

import { withDefaultUser } from './db/url';

const succeeds = (action: () => unknown) => attempt(action)[0] === null;

const file = z
  .string()
  .refine((path) => succeeds(() => readFileSync(path)), 'names no file that can be read')
  .transform((path) => readFileSync(path, 'utf8'));

const NEEDS_SECRET = 'needs 32 or more random characters. Make one: openssl rand -base64 32';

const fields = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'needs postgres://user:password@host/database' })
    .transform(withDefaultUser),
  TOKEN_SECRET: z
    .string(NEEDS_SECRET)
    .refine((secret) => secret.length >= 32 && new Set(secret).size >= 10, NEEDS_SECRET),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'needs smtp://user:password@host:587' }),
  MAIL_FROM: z.string('needs the address that mail is sent from').includes('@'),
  PUBLIC_URL: z
    .url({ protocol: /^https$/, error: 'needs this server’s https address' })
    .transform((url) => url.replace(/\/+$/, ''))
    .optional(),
  SIGN_UP: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['open', 'closed'], 'needs open or closed'))
    .optional(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('needs a port number').int().min(0).max(65535).default(8443),
  TLS_CERT_FILE: file.optional(),
  TLS_KEY_FILE: file.optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (list) => succeeds(() => proxyAddr.compile(list)),
      'needs addresses or ranges, such as 10.0.0.0/24',
    )
    .default([]),
  PUSH_RELAY_URL: z
    .url({ protocol: /^https?$/, error: 'needs the address of the push relay' })
    .optional(),
  PUSH_RELAY_TOKEN: z.string().optional(),
  IOS_BUNDLE_ID: z.string().default('app.weftwatch.mobile'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'needs debug, info, warn or error')
    .default('info'),
});

const encryptionProblems = ({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
  TRUSTED_PROXIES,
}: NodeJS.ProcessEnv) => {
  if (!TLS_CERT_FILE !== !TLS_KEY_FILE)
    return ['TLS_CERT_FILE and TLS_KEY_FILE must be set together'];
  if (TLS_CERT_FILE || TRUSTED_PROXIES) return [];
  return ['TLS_CERT_FILE and TLS_KEY_FILE are needed, or TRUSTED_PROXIES if a proxy serves TLS'];
};

/** The settings, or every problem with them at once. */
export const readSettings = (environment: NodeJS.ProcessEnv) => {
  // A setting left empty in a file counts as not set.
  const { data: settings, error } = fields.safeParse(pickBy(environment, Boolean));
  const problems = [
    ...(error?.issues ?? []).map(({ path, message }) => `${path.join()} ${message}`),
    ...encryptionProblems(environment),
  ];
  if (!settings || problems.length > 0) return { problems };

  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = settings;
  const tls = cert !== undefined && key !== undefined ? { cert, key } : undefined;
  if (tls && !(cert && key && succeeds(() => createSecureContext(tls)))) {
    return {
      problems: ['TLS_CERT_FILE and TLS_KEY_FILE are not a certificate and its key in PEM'],
    };
  }
  return { settings: { ...settings, tls }, problems };
};
