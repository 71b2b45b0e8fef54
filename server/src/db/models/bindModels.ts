import type { Sequelize } from 'sequelize';

import { AccessGrant } from './AccessGrant';
import { Alert } from './Alert';
import { Assignment } from './Assignment';
import { Beam } from './Beam';
import { Confirmation } from './Confirmation';
import { DayOff } from './DayOff';
import { DefectType } from './DefectType';
import { Device } from './Device';
import { Factory } from './Factory';
import { FloorStop } from './FloorStop';
import { Gateway } from './Gateway';
import { GatewayBucket } from './GatewayBucket';
import { GatewaySilence } from './GatewaySilence';
import { GatewayState } from './GatewayState';
import { HandoverNote } from './HandoverNote';
import { Invite } from './Invite';
import { JoinCode } from './JoinCode';
import { LongRise } from './LongRise';
import { Loom } from './Loom';
import { LoomSetup } from './LoomSetup';
import { Member } from './Member';
import { Migration } from './Migration';
import { OperatorFigure } from './OperatorFigure';
import { PastCounting } from './PastCounting';
import { PayAdjustment } from './PayAdjustment';
import { PayPeriod } from './PayPeriod';
import { PendingPush } from './PendingPush';
import { PieceRate } from './PieceRate';
import { ProductionEntry } from './ProductionEntry';
import { QualityIssue } from './QualityIssue';
import { RateLimit } from './RateLimit';
import { RefreshToken } from './RefreshToken';
import { Repair } from './Repair';
import { ResetCode } from './ResetCode';
import { Run } from './Run';
import { RunDoubt } from './RunDoubt';
import { RunFigure } from './RunFigure';
import { RunTotal } from './RunTotal';
import { Session } from './Session';
import { Shift } from './Shift';
import { StaleFigure } from './StaleFigure';
import { StatusPeriod } from './StatusPeriod';
import { Stoppage } from './Stoppage';
import { StopReason } from './StopReason';
import { Style } from './Style';
import { StyleFigure } from './StyleFigure';
import { User } from './User';
import { WeekFigure } from './WeekFigure';
import { Write } from './Write';

const models = [
  AccessGrant,
  Alert,
  Assignment,
  Beam,
  Confirmation,
  DayOff,
  DefectType,
  Device,
  Factory,
  FloorStop,
  Gateway,
  GatewayBucket,
  GatewaySilence,
  LongRise,
  GatewayState,
  HandoverNote,
  Invite,
  JoinCode,
  Loom,
  LoomSetup,
  Member,
  Migration,
  OperatorFigure,
  PastCounting,
  PayAdjustment,
  PayPeriod,
  PendingPush,
  PieceRate,
  ProductionEntry,
  QualityIssue,
  RateLimit,
  RefreshToken,
  Repair,
  ResetCode,
  Run,
  RunDoubt,
  RunFigure,
  RunTotal,
  Session,
  Shift,
  StaleFigure,
  StatusPeriod,
  Stoppage,
  StopReason,
  Style,
  StyleFigure,
  User,
  WeekFigure,
  Write,
];

const associate = () => {
  Session.hasMany(RefreshToken, { as: 'refreshTokens', foreignKey: 'sessionId' });

  Member.belongsTo(Factory, { as: 'factory' });
  Invite.belongsTo(Factory, { as: 'factory' });
  Run.belongsTo(Shift, { as: 'shift' });
  Run.hasMany(StaleFigure, { as: 'staleFigures', foreignKey: 'runId' });

  Gateway.hasMany(Loom, { as: 'looms', foreignKey: 'gatewayId' });
  Loom.hasOne(GatewayState, { as: 'gatewayState', foreignKey: 'loomId' });
  GatewayState.belongsTo(Loom, { as: 'loom' });

  LoomSetup.belongsTo(Loom, { as: 'loom' });
  Beam.belongsTo(Loom, { as: 'loom' });

  Stoppage.belongsTo(Loom, { as: 'loom' });
  Stoppage.belongsTo(StopReason, { as: 'reason' });
  Stoppage.hasOne(Alert, { as: 'alert', foreignKey: 'stoppageId' });
  Stoppage.hasOne(Repair, { as: 'repair', foreignKey: 'stoppageId' });
  Stoppage.belongsTo(Repair, { as: 'repairOfExplanation', foreignKey: 'explainedBy' });
  FloorStop.belongsTo(StopReason, { as: 'reason' });
  FloorStop.hasMany(Stoppage, { as: 'stoppages', foreignKey: 'floorStopId' });
  ProductionEntry.belongsTo(Run, { as: 'run' });
  QualityIssue.belongsTo(DefectType, { as: 'defectType' });

  RunDoubt.belongsTo(Loom, { as: 'loom' });
  RunDoubt.belongsTo(Run, { as: 'run' });

  Alert.belongsTo(Loom, { as: 'loom' });
  Alert.belongsTo(Stoppage, { as: 'stoppage' });
  Alert.belongsTo(QualityIssue, { as: 'qualityIssue' });
  PendingPush.belongsTo(Alert, { as: 'alert' });
};

/** A model class belongs to one database at a time: the one that was bound last. */
export const bindModels = (sequelize: Sequelize) => {
  for (const model of models) model.bindTo(sequelize);
  associate();
};
