import { EncryptJWT, jwtDecrypt } from 'jose';
import type { Transaction } from 'sequelize';

import { sql } from '../db/sql';
import { keyedHash } from '../secrets';
import type { Services } from '../services';
import type { Mail } from './mailer';

// Mail carries invite tokens and reset codes, so it waits in the database encrypted.
const mailKey = ({ tokenSecret }: Services) => keyedHash(tokenSecret, 'queued mail');

/** The mail is sent if, and only if, the transaction commits. */
export const queueMail = async (
  services: Services,
  transaction: Transaction | undefined,
  mail: Mail,
) => {
  const sealed = await new EncryptJWT({ mail })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(mailKey(services));
  await sql(
    { db: services.db, transaction },
    `SELECT graphile_worker.add_job('sendMail', json_build_object('sealed', $sealed::text))`,
    { sealed },
  );
};

export const sendQueuedMail = async (services: Services, sealed: string) => {
  const { payload } = await jwtDecrypt<{ mail: Mail }>(sealed, mailKey(services));
  await services.mailer.send(payload.mail);
};
