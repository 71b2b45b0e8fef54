import { Refusal } from '@weftwatch/domain/refusal';

import { sql } from '../db/sql';
import { hashSecret } from '../secrets';
import type { Services } from '../services';

export interface PostingGateway {
  id: string;
  factoryId: string;
  lastSeen: number | null;
  /** The stop reasons that its readings can name. */
  codedReasons: { id: string; code: string }[];
}

export const findByCredential = async ({ db }: Services, credential: string) => {
  const [gateway] = await sql<PostingGateway>(
    { db },
    `SELECT id, factory_id AS "factoryId", to_ms(last_seen) AS "lastSeen",
            (SELECT coalesce(json_agg(json_build_object('id', id, 'code', code)), '[]')
             FROM stop_reasons
             WHERE factory_id = gateways.factory_id AND active AND code IS NOT NULL) AS "codedReasons"
     FROM gateways WHERE secret_hash = $secretHash AND NOT revoked`,
    { secretHash: hashSecret(credential) },
  );
  if (!gateway) throw new Refusal('bad_credential');
  return gateway;
};
