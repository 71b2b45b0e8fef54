import type { Role } from '@weftwatch/domain/contracts/members';
import { DataTypes, type Sequelize } from 'sequelize';

import { uuidKey, type Row } from './columns';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

export type SessionRow = Row<{ id: string; userId: string; usedGeneration: number }, 'id'>;

type RefreshTokenRow = Row<{
  hash: string;
  sessionId: string;
  generation: number;
  expiresAt: Date;
}>;

type ResetCodeRow = Row<{ userId: string; hash: string; tries: number; expiresAt: Date }>;

interface InviteFields {
  id: string;
  factoryId: string;
  email: string;
  role: Role;
  tokenHash: string;
  state: 'pending' | 'accepted' | 'revoked';
  expiresAt: Date;
}
export type InviteRow = Row<InviteFields, 'id'>;

export const defineCredentialModels = (sequelize: Sequelize) => ({
  Session: sequelize.define<SessionRow>('sessions', {
    id: uuidKey(),
    userId: UUID,
    usedGeneration: INTEGER,
  }),
  RefreshToken: sequelize.define<RefreshTokenRow>('refresh_tokens', {
    hash: { type: TEXT, primaryKey: true },
    sessionId: UUID,
    generation: INTEGER,
    expiresAt: DATE,
  }),
  ResetCode: sequelize.define<ResetCodeRow>('reset_codes', {
    userId: { type: UUID, primaryKey: true },
    hash: TEXT,
    tries: INTEGER,
    expiresAt: DATE,
  }),
  Invite: sequelize.define<InviteRow>('invites', {
    id: uuidKey(),
    factoryId: UUID,
    email: TEXT,
    role: TEXT,
    tokenHash: TEXT,
    state: TEXT,
    expiresAt: DATE,
  }),
});
