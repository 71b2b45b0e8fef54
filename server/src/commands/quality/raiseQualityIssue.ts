import type * as Api from '@weftwatch/domain/contracts/types';
import { Refusal } from '@weftwatch/domain/refusal';
import { dateAt } from '@weftwatch/domain/schedule/zones';

import { within } from '../../db/context';
import { lockLoom } from '../../db/locks';
import { Alert } from '../../db/models/Alert';
import { DefectType } from '../../db/models/DefectType';
import { QualityIssue } from '../../db/models/QualityIssue';
import { idsOf } from '../../db/rows';
import { readQualityIssue } from '../../queries/records/listQualityIssues';
import { runAt } from '../../queries/schedule/storedRuns';
import { createAlerts, publishAlerts } from '../alerts/raiseAlerts';
import { publish, publishLooms } from '../notices/publish';
import { checkOffered } from '../writes/choices';
import { lockOwnLoom } from '../writes/lockOwnLoom';
import { replacementBy } from '../writes/voiding';
import type { WriteContext } from '../writes/writes';
import { lockQualityIssue } from './voidQualityIssue';

/** A replacement takes over the alert of the issue that it corrects, so that nobody is told twice. */
const replaceIssue = async (
  context: WriteContext,
  original: QualityIssue,
  { id, loomId }: QualityIssue,
) => {
  await original.update(replacementBy(context, id), { transaction: context.transaction });
  const [, alerts] = await Alert.update(
    { qualityIssueId: id, loomId },
    { ...within(context, { qualityIssueId: original.id }), returning: ['id'] },
  );
  await publish(context, 'alerts', idsOf(alerts));
};

export const raiseQualityIssue = async (context: WriteContext, input: Api.NewQualityIssue) => {
  const { factory, member, now, transaction } = context;
  const { id, loomId, defectTypeId, metres, note = '' } = input;
  const original = input.replaces ? await lockQualityIssue(context, input.replaces) : null;
  if (original?.voidedAt) throw new Refusal('record_voided');
  await (original?.loomId === loomId ? lockLoom : lockOwnLoom)(context, loomId);

  const at = original && !input.at ? original.at.getTime() : context.madeAt;
  checkOffered(await DefectType.findOne(within(context, { id: defectTypeId })), at, 'defectTypeId');
  const run = await runAt(context, Math.min(at, now));

  const issue = await QualityIssue.create(
    {
      id,
      loomId,
      defectTypeId,
      metres,
      note,
      factoryId: factory.id,
      at: new Date(at),
      date: run?.date ?? dateAt(factory.timeZone, at),
      shiftId: run?.shiftId ?? null,
      enteredBy: member.userId,
      receivedAt: new Date(now),
    },
    { transaction },
  );
  if (original) {
    await replaceIssue(context, original, issue);
  } else {
    const alertIds = await createAlerts(context, [
      { loomId, type: 'quality', qualityIssueId: id, createdAt: new Date(Math.min(at, now)) },
    ]);
    await publishAlerts(context, alertIds);
  }
  await publishLooms(context, [loomId]);
  return { record: await readQualityIssue(context, id), loomIds: [loomId] };
};
