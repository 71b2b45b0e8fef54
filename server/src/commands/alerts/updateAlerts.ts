import { orNotFound } from '@weftwatch/domain/refusal';
import { isOpen } from '@weftwatch/domain/spans';
import { applyChanges } from '@weftwatch/domain/status/changes';
import { baseStatusAt, LATEST } from '@weftwatch/domain/status/history';
import { MINUTE } from '@weftwatch/domain/time';
import { compact } from 'es-toolkit';
import { Op, type WhereOptions } from 'sequelize';

import { within, type Context } from '../../db/context';
import { Alert } from '../../db/models/Alert';
import { idsOf } from '../../db/rows';
import type { LoomChanges } from '../history/saveChanges';
import { publish, publishResync } from '../notices/publish';
import { findStoppagesDue, publishAlerts, raiseStoppageAlerts } from './raiseAlerts';

export const resolveAlerts = async (context: Context, causes: WhereOptions<Alert>[]) => {
  if (causes.length === 0) return;
  const [, resolved] = await Alert.update(
    { state: 'resolved', escalateAt: null, resolvedAt: new Date(context.now) },
    {
      ...within(context, { state: { [Op.ne]: 'resolved' }, [Op.or]: causes }),
      returning: ['id'],
      validate: false,
    },
  );
  await publish(context, 'alerts', idsOf(resolved));
};

/** For stoppages that go on after all. An alert that a person resolved stays so. */
export const reopenAlertsOf = async (context: Context, stoppageIds: string[]) => {
  if (stoppageIds.length === 0) return;
  const [, reopened] = await Alert.update(
    { state: 'open', ackBy: null, ackAt: null, resolvedAt: null },
    {
      ...within(context, { stoppageId: stoppageIds, state: 'resolved', resolvedBy: null }),
      returning: ['id'],
    },
  );
  await publishAlerts(context, idsOf(reopened));
};

/** What these changes have ended, as the causes of alerts. */
const endedCausesOf = (updates: LoomChanges[]) => {
  const ended = updates.flatMap(({ loom, changes: { changed = [], voided = [] } }) =>
    [...changed.filter((record) => !isOpen(record)), ...voided].map(({ id, kind }) => ({
      id,
      kind,
      loom,
    })),
  );
  const stoppages = ended.filter(({ kind }) => kind === 'stoppage');
  const silences = ended.filter(({ kind }) => kind === 'offline');
  return compact([
    stoppages.length > 0 && { stoppageId: idsOf(stoppages) },
    silences.length > 0 && { type: 'offline', loomId: silences.map(({ loom }) => loom.id) },
  ]);
};

/** Call it after `saveChanges`. An end resolves its alert, and a breakdown raises one. */
export const updateAlerts = async (context: Context, updates: LoomChanges[]) => {
  await handOnAlerts(context, updates);
  await resolveAlerts(context, endedCausesOf(updates));

  const brokenIds = updates
    .filter(
      ({ history, changes }) =>
        baseStatusAt(applyChanges(history, changes), LATEST) === 'breakdown',
    )
    .map(({ loom }) => loom.id);
  if (brokenIds.length === 0) return;
  const due = await findStoppagesDue(context, null, brokenIds);
  await publishAlerts(context, await raiseStoppageAlerts(context, due));
};

/** A stop that turns out to be a beam change wakes no manager before that reason's own minutes. */
const timeEscalation = async ({ factory, transaction }: Context, alert: Alert) => {
  if (!alert.escalateAt || !factory.escalateMinutes || alert.type !== 'stoppage') return;
  const { startAt, breakdownAt, reason } = orNotFound(alert.stoppage);
  const ownMinutes = breakdownAt ? 0 : (reason?.stopMinutes ?? 0);
  const escalateAt = Math.max(
    alert.createdAt.getTime() + factory.escalateMinutes * MINUTE,
    startAt.getTime() + ownMinutes * MINUTE,
  );
  await alert.update({ escalateAt: new Date(escalateAt) }, { transaction });
};

/** An alert shows its stoppage's reason, kind and note, so it changes when they do. */
export const refreshAlertOf = async (context: Context, stoppageId: string) => {
  const alert = await Alert.findOne({
    ...within(context, { stoppageId }),
    include: { association: 'stoppage', include: ['reason'] },
  });
  if (!alert) return;
  await timeEscalation(context, alert);
  if (alert.type === 'breakdown' && !alert.stoppage?.breakdownAt) {
    await alert.update({ type: 'stoppage' }, { transaction: context.transaction });
    // Fitters are sent only breakdowns, so they would not hear that this one has gone.
    await publishResync(context);
  }
  await publish(context, 'alerts', [alert.id]);
};

/** A floor stop takes in the stops that had no reason, and so their alerts too. */
export const groupAlertsOf = async (
  context: Context,
  floorStopId: string,
  updates: LoomChanges[],
) => {
  const taken = updates
    .flatMap(({ changes }) => changes.changed ?? [])
    .filter((record) => 'floorStopId' in record && record.floorStopId === floorStopId);
  const [, alerts] = await Alert.update(
    { groupId: floorStopId },
    { ...within(context, { stoppageId: idsOf(taken) }), returning: ['id'] },
  );
  await publish(context, 'alerts', idsOf(alerts));
};

/** A stoppage that is corrected while it lasts keeps its alert, so that nobody is told twice. */
const handOnAlerts = async (context: Context, updates: LoomChanges[]) => {
  for (const { changes } of updates) {
    const [original, replacement] = [changes.voided?.find(isOpen), changes.added?.find(isOpen)];
    if (!original || !replacement) continue;
    await Alert.update(
      { stoppageId: replacement.id },
      within(context, { stoppageId: original.id }),
    );
    await refreshAlertOf(context, replacement.id);
  }
};
