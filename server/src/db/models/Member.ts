import type * as Api from '@weftwatch/domain/contracts/types';
import type { PinTries } from '@weftwatch/domain/pinTries';
import {
  DataTypes,
  Model,
  type CreationOptional,
  type ForeignKey,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
  type Sequelize,
} from 'sequelize';

import type { Factory } from './Factory';
import type { User } from './User';

/** A user's place in a factory. It copies their name, so that records keep it after they leave. */
export class Member extends Model<InferAttributes<Member>, InferCreationAttributes<Member>> {
  declare factoryId: ForeignKey<Factory['id']>;
  declare userId: ForeignKey<User['id']>;
  declare name: string;
  declare role: Api.Role;
  declare active: CreationOptional<boolean>;
  declare shiftIds: CreationOptional<string[]>;
  declare language: CreationOptional<Api.Language>;
  declare pushEnabled: CreationOptional<boolean>;
  declare email: string | null;
  declare staffNumber: string;
  /** Their name, with their staff number if they have a namesake. */
  declare shownName: string;
  declare fitter: CreationOptional<boolean>;
  declare briefPush: CreationOptional<boolean>;
  declare ownStopsPush: CreationOptional<boolean>;
  declare pin: { hash: string; setAt: number; tries: PinTries } | null;

  declare factory?: NonAttribute<Factory>;

  static bindTo(sequelize: Sequelize) {
    Member.init(
      {
        factoryId: { type: DataTypes.UUID, allowNull: false, primaryKey: true },
        userId: { type: DataTypes.UUID, allowNull: false, primaryKey: true },
        name: { type: DataTypes.TEXT, allowNull: false },
        role: { type: DataTypes.TEXT, allowNull: false },
        active: { type: DataTypes.BOOLEAN, allowNull: false, defaultValue: true },
        shiftIds: { type: DataTypes.ARRAY(DataTypes.UUID), allowNull: false, defaultValue: [] },
        language: { type: DataTypes.TEXT, allowNull: false, defaultValue: 'en' },
        pushEnabled: { type: DataTypes.BOOLEAN, allowNull: false, defaultValue: true },
        email: { type: DataTypes.TEXT, allowNull: true },
        staffNumber: { type: DataTypes.TEXT, allowNull: false },
        shownName: { type: DataTypes.TEXT, allowNull: false },
        pin: { type: DataTypes.JSONB, allowNull: true },
        fitter: { type: DataTypes.BOOLEAN, allowNull: false, defaultValue: false },
        briefPush: { type: DataTypes.BOOLEAN, allowNull: false, defaultValue: false },
        ownStopsPush: { type: DataTypes.BOOLEAN, allowNull: false, defaultValue: false },
      },
      { sequelize, tableName: 'members' },
    );
  }
}
