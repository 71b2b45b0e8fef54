import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound } from '@weftwatch/domain/refusal';

import { within, type MemberContext } from '../../db/context';
import { lockLoom } from '../../db/locks';
import { Confirmation } from '../../db/models/Confirmation';
import { GatewayState } from '../../db/models/GatewayState';
import { LoomSetup } from '../../db/models/LoomSetup';
import { Stoppage } from '../../db/models/Stoppage';
import { runNamed } from '../../queries/schedule/storedRuns';
import { markLoomRunStale } from '../figures/markStale';
import { publishLooms } from '../notices/publish';

/** "It is right": takes a row off "To check", and changes no figure. */
export const confirmCheck = async (context: MemberContext, input: Api.Confirmation) => {
  const { member, now, transaction } = context;
  const { id: loomId } = await lockLoom(context, input.loomId);

  if (input.kind === 'counter') {
    await GatewayState.update({ counterBreak: null }, { where: { loomId }, transaction });
  } else if ('beamId' in input) {
    await LoomSetup.update(
      { styleDensity: null },
      { where: { id: input.beamId, loomId }, transaction },
    );
  } else if (input.kind === 'unknown_end') {
    const stoppage = orNotFound(
      await Stoppage.findOne(within(context, { id: input.stoppageId, loomId })),
    );
    if (stoppage.endedBy === 'guess') await stoppage.update({ endedBy: null }, { transaction });
  } else {
    const { id: runId } = orNotFound(await runNamed(context, input));
    const { kind, picks } = input;
    await Confirmation.upsert(
      { runId, loomId, kind, picks, confirmedBy: member.userId, confirmedAt: new Date(now) },
      { transaction },
    );
    await markLoomRunStale(context, { runId, loomId });
  }
  await publishLooms(context, [loomId]);
};
