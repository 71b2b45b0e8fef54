import type * as Api from '@weftwatch/domain/contracts/types';
import { operatorAt } from '@weftwatch/domain/operatorPeriods';
import { dateAt } from '@weftwatch/domain/schedule/zones';
import { toIso } from '@weftwatch/domain/time';

import { within } from '../../db/context';
import { DefectType } from '../../db/models/DefectType';
import { QualityIssue } from '../../db/models/QualityIssue';
import { loadOperatorPeriods } from '../../queries/schedule/loadOperatorPeriods';
import { runAt } from '../../queries/schedule/storedRuns';
import { createAlerts, publishAlerts } from '../alerts/raiseAlerts';
import { checkOffered } from '../writes/choices';
import { lockOwnLoom, madeAtOrNow } from '../writes/lockOwnLoom';
import type { WriteContext } from '../writes/writeOnce';

export const raiseQualityIssue = async (context: WriteContext, input: Api.NewQualityIssue) => {
  const { factory, member, madeAt: at, now, transaction } = context;
  const { id, loomId, defectTypeId, metres, note = '' } = input;
  await lockOwnLoom(context, loomId);
  checkOffered(await DefectType.findOne(within(context, { id: defectTypeId })), at, 'defectTypeId');
  const run = await runAt(context, madeAtOrNow(context));

  const issue = { id, loomId, defectTypeId, metres, note };
  await QualityIssue.create(
    {
      ...issue,
      factoryId: factory.id,
      at: new Date(at),
      date: run?.date ?? dateAt(factory.timeZone, at),
      shiftId: run?.shiftId ?? null,
      operatorId: run
        ? operatorAt(run, await loadOperatorPeriods(context, run, [loomId]), at)
        : null,
      enteredBy: member.userId,
      receivedAt: new Date(now),
    },
    { transaction },
  );
  const alertIds = await createAlerts(context, [{ loomId, type: 'quality', qualityIssueId: id }]);
  await publishAlerts(context, alertIds);
  return { record: { ...issue, at: toIso(at), by: member.userId }, loomIds: [loomId] };
};
