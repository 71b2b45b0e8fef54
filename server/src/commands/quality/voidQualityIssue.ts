import { orNotFound } from '@weftwatch/domain/refusal';

import { within } from '../../db/context';
import { lock } from '../../db/locks';
import { QualityIssue } from '../../db/models/QualityIssue';
import { readQualityIssue } from '../../queries/records/listQualityIssues';
import { resolveAlerts } from '../alerts/updateAlerts';
import { publishLooms } from '../notices/publish';
import { refuseUnlessMayCorrect } from '../writes/lockOwnLoom';
import { voidingOf } from '../writes/voiding';
import type { WriteContext } from '../writes/writes';

export const lockQualityIssue = async (context: WriteContext, id: string) => {
  const issue = orNotFound(await QualityIssue.findOne({ ...within(context, { id }), lock }));
  await refuseUnlessMayCorrect(context, issue, issue.at);
  return issue;
};

/** Voiding one that is already void succeeds, and the first note stands. */
export const voidQualityIssue = async (context: WriteContext, id: string, note: string) => {
  const issue = await lockQualityIssue(context, id);
  if (!issue.voidedAt) {
    await issue.update(voidingOf(context, note), { transaction: context.transaction });
    await resolveAlerts(context, [{ qualityIssueId: id }]);
    await publishLooms(context, [issue.loomId]);
  }
  return { record: await readQualityIssue(context, id), loomIds: [issue.loomId] };
};
