import type { Connection } from '../../db/context';
import { OperatorFigure } from '../../db/models/OperatorFigure';
import { RunDoubt } from '../../db/models/RunDoubt';
import { RunFigure } from '../../db/models/RunFigure';
import { StaleFigure } from '../../db/models/StaleFigure';

export const forgetRuns = async ({ transaction }: Connection, runIds: number[]) => {
  const ofRuns = { where: { runId: runIds }, transaction };
  await StaleFigure.destroy(ofRuns);
  await RunFigure.destroy(ofRuns);
  await RunDoubt.destroy(ofRuns);
  await OperatorFigure.destroy(ofRuns);
};

export const markEntryStale = (
  { transaction }: Connection,
  { runId, loomId }: { runId: number; loomId: string },
) => StaleFigure.bulkCreate([{ runId, loomId }], { ignoreDuplicates: true, transaction });
