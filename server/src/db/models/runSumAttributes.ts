import { DataTypes } from 'sequelize';

/** Of the cached sums of a run: its total, or one style's. */
export const runSumAttributes = () => ({
  picks: { type: DataTypes.DOUBLE, allowNull: false },
  metres: { type: DataTypes.DOUBLE, allowNull: false },
  capacity: { type: DataTypes.DOUBLE, allowNull: false },
  capacityMetres: { type: DataTypes.DOUBLE, allowNull: false },
  downtimeMs: { type: DataTypes.DOUBLE, allowNull: false },
  idleMs: { type: DataTypes.DOUBLE, allowNull: false },
  stoppageCount: { type: DataTypes.DOUBLE, allowNull: false },
  reasonMs: { type: DataTypes.ARRAY(DataTypes.DOUBLE), allowNull: false },
  reasonCounts: { type: DataTypes.ARRAY(DataTypes.DOUBLE), allowNull: false },
  reasonLostPicks: { type: DataTypes.ARRAY(DataTypes.DOUBLE), allowNull: false },
});
