import { readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { parseEnv } from 'node:util';

import { describe, expect, it } from 'vitest';

import { readSettings } from './settings';

const GOOD = {
  DATABASE_URL: 'postgres://mill:secret@127.0.0.1/weftwatch',
  TOKEN_SECRET: 'Zk3vQ8pXw1LrT6yBn0cHs5dJa9EuM2gF',
  SMTP_URL: 'smtp://127.0.0.1:587',
  MAIL_FROM: 'mill@example.com',
  TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/24',
};

describe('the settings', () => {
  it('are accepted when complete', () => {
    expect(readSettings(GOOD).settings).toMatchObject({
      TRUSTED_PROXIES: ['127.0.0.1', '10.0.0.0/24'],
    });
  });

  it('are all named at once when the example file is left as it is', () => {
    const { problems } = readSettings(parseEnv(readFileSync('.env.example', 'utf8')));

    expect(problems.map((problem) => problem.split(' ')[0])).toEqual([
      'DATABASE_URL',
      'TOKEN_SECRET',
      'SMTP_URL',
      'MAIL_FROM',
      'TLS_CERT_FILE',
    ]);
  });

  it.each([
    ['TOKEN_SECRET', 'too short'],
    ['TOKEN_SECRET', 'ab'.repeat(30)],
    ['DATABASE_URL', 'mysql://127.0.0.1/weftwatch'],
    ['DATABASE_URL', 'weftwatch'],
    ['SMTP_URL', 'mail.example.com'],
    ['MAIL_FROM', 'the mill'],
    ['PORT', '70000'],
    ['TRUSTED_PROXIES', 'everyone'],
    ['PUSH_RELAY_URL', 'relay'],
    ['LOG_LEVEL', 'loud'],
  ])('say what %s needs when it is "%s"', (name, value) => {
    expect(readSettings({ ...GOOD, [name]: value })).toEqual({
      problems: [expect.stringMatching(`^${name} needs`)],
    });
  });

  it.each([
    ['a certificate with no key', { TLS_CERT_FILE: 'package.json' }, 'set together'],
    ['a folder', { TLS_CERT_FILE: tmpdir(), TLS_KEY_FILE: 'package.json' }, 'names no file'],
    ['other files', { TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' }, 'in PEM'],
  ])('refuse %s for TLS', (_name, files, problem) => {
    expect(readSettings({ ...GOOD, ...files }).problems).toEqual([
      expect.stringContaining(problem),
    ]);
  });
});
