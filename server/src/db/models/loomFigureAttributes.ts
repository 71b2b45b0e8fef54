import { DataTypes } from 'sequelize';

/** Of a loom's cached figures, in a run or in a week. */
export const loomFigureAttributes = () => ({
  loomId: { type: DataTypes.UUID, allowNull: false },
  beamId: { type: DataTypes.UUID, allowNull: true },
  styleId: { type: DataTypes.UUID, allowNull: true },
  picks: { type: DataTypes.DOUBLE, allowNull: false },
  metres: { type: DataTypes.DOUBLE, allowNull: false },
  capacity: { type: DataTypes.DOUBLE, allowNull: false },
  capacityMetres: { type: DataTypes.DOUBLE, allowNull: false },
  missingCapacity: { type: DataTypes.DOUBLE, allowNull: false },
  downtimeMs: { type: DataTypes.INTEGER, allowNull: false },
  idleMs: { type: DataTypes.INTEGER, allowNull: false },
  stoppageCount: { type: DataTypes.INTEGER, allowNull: false },
  reasonMs: { type: DataTypes.ARRAY(DataTypes.INTEGER), allowNull: false },
  reasonCounts: { type: DataTypes.ARRAY(DataTypes.INTEGER), allowNull: false },
});
