import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound } from '@weftwatch/domain/refusal';

import { lock } from '../../db/locks';
import { HandoverNote } from '../../db/models/HandoverNote';
import { Run } from '../../db/models/Run';
import { runNamed } from '../../queries/schedule/storedRuns';
import { publishResync } from '../notices/publish';
import type { WriteContext } from '../writes/writes';

/** Of one author's notes on a run, the latest stands, in whatever order they arrive. */
export const writeHandoverNote = async (context: WriteContext, input: Api.NewHandoverNote) => {
  const { member, transaction } = context;
  const { id: runId } = orNotFound(await runNamed(context, input));
  await Run.findByPk(runId, { lock, transaction });

  const at = new Date(context.madeAt);
  const theirs = { runId, enteredBy: member.userId };
  const earlier = await HandoverNote.findOne({ where: theirs, transaction });
  if (!earlier || earlier.at <= at) {
    await earlier?.destroy({ transaction });
    await HandoverNote.create({ ...theirs, id: input.id, text: input.text, at }, { transaction });
    await publishResync(context);
  }
  return { record: input, loomIds: [] };
};
