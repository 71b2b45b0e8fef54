import type { Gateway } from '@weftwatch/domain/contracts/gateways';
import { DataTypes, type Sequelize } from 'sequelize';

import { flag, uuidKey, type Row } from './columns';

const { DATE, JSONB, TEXT, UUID } = DataTypes;

interface GatewayFields {
  id: string;
  factoryId: string;
  name: string;
  secretHash: string;
  lastSeen: Date | null;
  lastRejection: Gateway['lastRejection'];
  revoked: boolean;
  createdAt: Date;
}
type GatewayRow = Row<GatewayFields, 'id' | 'revoked'>;

export const defineGatewayModels = (sequelize: Sequelize) => ({
  Gateway: sequelize.define<GatewayRow>('gateways', {
    id: uuidKey(),
    factoryId: UUID,
    name: TEXT,
    secretHash: TEXT,
    lastSeen: DATE,
    lastRejection: JSONB,
    revoked: flag(false),
    createdAt: DATE,
  }),
});
