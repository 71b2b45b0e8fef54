import type { Logger } from 'pino';

import type { Database } from '../../server/src/db/database';
import type { Transport } from '../../server/src/http/transport';
import type { Mail, Mailer } from '../../server/src/senders/mailer';
import type { Push, PushSender } from '../../server/src/senders/pushSender';
import type { Services } from '../../server/src/services';
import { heldClock } from './clock';

type Print = (text: string) => void;

const mailCatcher = (print?: Print) => {
  const caught: Mail[] = [];
  const send: Mailer['send'] = async (mail) => {
    caught.push(mail);
    print?.(`\nMail to ${mail.to}: ${mail.subject}\n\n${mail.text}\n`);
  };
  return { caught, send };
};

const pushCatcher = (print?: Print) => {
  const caught: Push[] = [];
  const send: PushSender['send'] = async (push) => {
    caught.push(push);
    print?.(`Push to ${push.token}: ${push.title} (${push.body})`);
    return 'sent';
  };
  return { caught, send };
};

interface Options {
  db: Database;
  log: Logger;
  /** Where caught mail and pushes are shown. */
  print?: Print;
  /** Starts with the clock held at this instant. */
  heldAt?: number;
}

/** The real database, with stand-ins for mail, push and the clock. */
export const standInServices = ({ db, log, print, heldAt }: Options) =>
  ({
    db,
    clock: heldClock(heldAt),
    log,
    // The same everywhere, so that dev servers on one database accept each other's tokens.
    tokenSecret: 'for development only',
    publicUrl: process.env.PUBLIC_URL,
    isSignUpOpen: true,
    mailer: mailCatcher(print),
    push: pushCatcher(print),
  }) satisfies Services;

export type StandInServices = ReturnType<typeof standInServices>;

export const plainTransport = (host: string, port: number): Transport => ({
  host,
  port,
  trustedProxies: [],
  accepts: () => true,
});
