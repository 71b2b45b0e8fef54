import { Refusal } from '@weftwatch/domain/refusal';

import { Gateway } from '../../db/models/Gateway';
import { hashSecret } from '../../secrets';

export type PostingGateway = Pick<
  Gateway,
  'id' | 'factoryId' | 'lastSeen' | 'problem' | 'refusedSince'
>;

export const findByCredential = async (credential: string): Promise<PostingGateway> => {
  const gateway = await Gateway.findOne({
    where: { secretHash: hashSecret(credential), revoked: false },
    attributes: ['id', 'factoryId', 'lastSeen', 'problem', 'refusedSince'],
    raw: true,
  });
  if (!gateway) throw new Refusal('bad_credential');
  return gateway;
};
