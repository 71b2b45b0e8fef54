import { Refusal } from '@weftwatch/domain/refusal';

import { hashSecret } from '../secrets';
import type { Services } from '../services';

export const findByCredential = async ({ db }: Services, credential: string) => {
  const where = { secretHash: hashSecret(credential), revoked: false };
  const gateway = await db.Gateway.findOne({ where });
  if (!gateway) throw new Refusal('bad_credential');
  return gateway;
};
