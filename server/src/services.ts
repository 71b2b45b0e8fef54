import type { Logger } from 'pino';

import type { Database } from './db/database';
import type { Mailer } from './senders/mailer';
import type { PushSender } from './senders/pushSender';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  /** How long this server has been up, in milliseconds. */
  uptime(): number;
}

/** What an entry point hands in. Nothing below it builds one of these for itself. */
export interface Services {
  db: Database;
  clock: Clock;
  log: Logger;
  tokenSecret: string;
  /** The server's own address, for links in mail. Without one, they lead straight to the app. */
  publicUrl?: string;
  /** Otherwise it closes once the first factory exists. */
  isSignUpOpen: boolean;
  mailer: Mailer;
  /** `null` when no push relay is set up. */
  push: PushSender | null;
}
