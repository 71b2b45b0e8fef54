import { EncryptJWT, jwtDecrypt } from 'jose';
import type { Transaction } from 'sequelize';

import { addMailJob } from '../../db/sql/write/jobQueue';
import { keyedHash } from '../../secrets';
import type { Mail } from '../../senders/mailer';
import type { Services } from '../../services';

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
  await addMailJob({ db: services.db, transaction }, sealed);
};

export const sendQueuedMail = async (services: Services, sealed: string) => {
  const { payload } = await jwtDecrypt<{ mail: Mail }>(sealed, mailKey(services));
  await services.mailer.send(payload.mail);
};
