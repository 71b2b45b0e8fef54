import type * as Api from '@weftwatch/domain/contracts/types';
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
  declare email: string;
  declare role: Api.Role;
  declare active: CreationOptional<boolean>;
  declare shiftIds: CreationOptional<string[]>;
  declare language: CreationOptional<Api.Language>;
  declare pushEnabled: CreationOptional<boolean>;
  declare pushToken: string | null;
  /** The sign-in that gave the token. Ending it clears the token. */
  declare pushSessionId: string | null;
  declare pushPlatform: 'ios' | 'android' | null;

  declare factory?: NonAttribute<Factory>;

  static bindTo(sequelize: Sequelize) {
    Member.init(
      {
        factoryId: { type: DataTypes.UUID, allowNull: false, primaryKey: true },
        userId: { type: DataTypes.UUID, allowNull: false, primaryKey: true },
        name: { type: DataTypes.TEXT, allowNull: false },
        email: { type: DataTypes.TEXT, allowNull: false },
        role: { type: DataTypes.TEXT, allowNull: false },
        active: { type: DataTypes.BOOLEAN, allowNull: false, defaultValue: true },
        shiftIds: { type: DataTypes.ARRAY(DataTypes.UUID), allowNull: false, defaultValue: [] },
        language: { type: DataTypes.TEXT, allowNull: false, defaultValue: 'en' },
        pushEnabled: { type: DataTypes.BOOLEAN, allowNull: false, defaultValue: true },
        pushToken: { type: DataTypes.TEXT, allowNull: true },
        pushSessionId: { type: DataTypes.UUID, allowNull: true },
        pushPlatform: { type: DataTypes.TEXT, allowNull: true },
      },
      { sequelize, tableName: 'members' },
    );
  }
}
