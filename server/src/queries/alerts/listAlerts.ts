import type * as Api from '@weftwatch/domain/contracts/types';
import { PAGE_SIZE } from '@weftwatch/domain/limits';
import { operatorAt } from '@weftwatch/domain/operatorPeriods';
import { canSupervise } from '@weftwatch/domain/permissions';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';
import { compact, uniqBy } from 'es-toolkit';
import { Op } from 'sequelize';

import { within, type Context, type MemberContext } from '../../db/context';
import { Alert } from '../../db/models/Alert';
import { Gateway } from '../../db/models/Gateway';
import { Loom } from '../../db/models/Loom';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { idsOf } from '../../db/rows';
import { loadNames, presentPerson } from '../accounts/loadNames';
import { findLoom } from '../looms/listLooms';
import { findSetupAt } from '../looms/loadSetups';
import { loadOperatorPeriods, loadOwnLoomIds } from '../schedule/loadOperatorPeriods';
import { runAt } from '../schedule/storedRuns';
import { loadAlerts } from './loadAlerts';

/** An operator sees the alerts of their own looms and, as a fitter, every breakdown. */
const visibleTo = async (context: MemberContext) => {
  const { member } = context;
  if (canSupervise(member)) return {};
  return {
    [Op.or]: compact([
      { loomId: await loadOwnLoomIds(context, member.userId) },
      member.fitter && { type: 'breakdown' },
    ]),
  };
};

export const readAlert = async (context: MemberContext, id: string): Promise<Api.AlertDetail> => {
  orNotFound(await Alert.findOne(within(context, { id })));
  const [alert] = await loadAlerts(context, { id, ...(await visibleTo(context)) });
  if (!alert) throw new Refusal('not_your_loom');

  const at = Date.parse(alert.startedAt);
  const loom = await findLoom(context, alert.loomId);
  const run = await runAt(context, at);
  const operatorId = run
    ? operatorAt(run, await loadOperatorPeriods(context, run, [loom.id]), at)
    : null;
  return {
    ...alert,
    operatorName:
      operatorId && presentPerson(await loadNames(context, [operatorId]), operatorId).name,
    styleId: (await findSetupAt(context, loom, at)).styleId,
    gatewayName: loom.gatewayId && orNotFound(await Gateway.findByPk(loom.gatewayId)).name,
  };
};

const listWholeGroups = async (context: Context, where: object, before: object) => {
  // Enough for the largest group and a page more.
  const limit = PAGE_LIMIT + (await Loom.count(within(context)));
  const newest = await Alert.findAll({
    ...within(context, { ...where, ...before }),
    attributes: ['id', 'position', 'groupId'],
    order: [['position', 'DESC']],
    limit,
    raw: true,
  });
  const rows = uniqBy(newest, ({ id, groupId }) => groupId ?? id);
  const page = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? page.at(-1) : newest[limit - 1];

  const onPage = {
    [Op.or]: [{ id: idsOf(page) }, { groupId: compact(page.map(({ groupId }) => groupId)) }],
  };
  return {
    items: await loadAlerts(context, { [Op.and]: [where, onPage] }),
    nextCursor: last ? `${last.position}_${last.id}` : null,
  };
};

/** Without a state, the open and the acknowledged ones. */
export const listAlerts = async (
  context: MemberContext,
  { state, cursor, groups, ...filters }: Api.AlertsQuery,
) => {
  const where = {
    ...filters,
    state: state ?? { [Op.ne]: 'resolved' },
    ...(await visibleTo(context)),
  };
  const before = { position: { [Op.lt]: readCursor(cursor).value } };
  if (groups) return listWholeGroups(context, where, before);
  return toPage(
    await loadAlerts(context, { ...where, ...before }, PAGE_LIMIT),
    (alert) => alert.position,
  );
};
