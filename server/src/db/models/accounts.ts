import type { Member } from '@weftwatch/domain/contracts/members';
import { DataTypes, type Sequelize } from 'sequelize';

import { flag, uuidKey, type Row } from './columns';

const { ARRAY, DATE, DOUBLE, INTEGER, TEXT, UUID } = DataTypes;

export interface FactoryFields {
  id: string;
  name: string;
  timeZone: string;
  targetEfficiencyPct: number;
  nextRunAt: Date | null;
  stopMinutes: number;
  breakdownImmediate: boolean;
  offlineMinutes: number;
  createdAt: Date;
}
type FactoryRow = Row<
  FactoryFields,
  'id' | 'stopMinutes' | 'breakdownImmediate' | 'offlineMinutes'
>;

interface UserFields {
  id: string;
  name: string;
  email: string;
  passwordHash: string;
  createdAt: Date;
}
type UserRow = Row<UserFields, 'id'>;

interface MemberFields extends Member {
  pushToken: string | null;
  pushSessionId: string | null;
  pushPlatform: 'ios' | 'android' | null;
}
type MemberRow = Row<MemberFields, 'active' | 'shiftIds' | 'language' | 'pushEnabled'>;

export const defineAccountModels = (sequelize: Sequelize) => ({
  Factory: sequelize.define<FactoryRow>('factories', {
    id: uuidKey(),
    name: TEXT,
    timeZone: TEXT,
    targetEfficiencyPct: DOUBLE,
    nextRunAt: DATE,
    stopMinutes: { type: INTEGER, defaultValue: 5 },
    breakdownImmediate: flag(true),
    offlineMinutes: { type: INTEGER, defaultValue: 10 },
    createdAt: DATE,
  }),
  User: sequelize.define<UserRow>('users', {
    id: uuidKey(),
    name: TEXT,
    email: TEXT,
    passwordHash: TEXT,
    createdAt: DATE,
  }),
  Member: sequelize.define<MemberRow>('members', {
    factoryId: { type: UUID, primaryKey: true },
    userId: { type: UUID, primaryKey: true },
    name: TEXT,
    email: TEXT,
    role: TEXT,
    active: flag(true),
    shiftIds: { type: ARRAY(UUID), defaultValue: [] },
    language: { type: TEXT, defaultValue: 'en' },
    pushEnabled: flag(true),
    pushToken: TEXT,
    pushSessionId: UUID,
    pushPlatform: TEXT,
  }),
});
