import {
  DataTypes,
  Model,
  type ForeignKey,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

import type { Run } from './Run';
import { runSumAttributes } from './runSumAttributes';
import type { Style } from './Style';

/** A run's `RunFigure`s summed for each style, for a report on the whole floor. */
export class StyleFigure extends Model<
  InferAttributes<StyleFigure>,
  InferCreationAttributes<StyleFigure>
> {
  declare runId: ForeignKey<Run['id']>;
  declare styleId: ForeignKey<Style['id']> | null;
  declare picks: number;
  declare metres: number;
  declare capacity: number;
  declare capacityMetres: number;
  declare downtimeMs: number;
  declare idleMs: number;
  declare stoppageCount: number;
  declare reasonMs: number[];
  declare reasonCounts: number[];
  declare reasonLostPicks: number[];

  static bindTo(sequelize: Sequelize) {
    StyleFigure.init(
      {
        runId: { type: DataTypes.INTEGER, allowNull: false },
        styleId: { type: DataTypes.UUID, allowNull: true },
        ...runSumAttributes(),
      },
      { sequelize, tableName: 'style_figures' },
    );
    // The table has no key, and Sequelize would add one.
    StyleFigure.removeAttribute('id');
  }
}
