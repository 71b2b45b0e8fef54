import { DataTypes } from 'sequelize';

/** Of every record that can be voided. A function, because Sequelize writes into what it is given. */
export const voidingAttributes = () => ({
  voidedBy: { type: DataTypes.UUID, allowNull: true },
  voidedAt: { type: DataTypes.DATE, allowNull: true },
  voidNote: { type: DataTypes.TEXT, allowNull: true },
  replacedBy: { type: DataTypes.UUID, allowNull: true },
});

/** What is stored on a record that is voided. */
export interface Voiding {
  voidedBy: string;
  voidedAt: Date;
  voidNote: string;
  replacedBy: string | null;
}
