import type * as Api from '@weftwatch/domain/contracts/types';
import { MAX_CLOCK_LEAD } from '@weftwatch/domain/limits';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { orNotFound } from '@weftwatch/domain/refusal';
import { MINUTE, toIso } from '@weftwatch/domain/time';
import { pick } from 'es-toolkit';
import { Op } from 'sequelize';

import { within, type Context } from '../../db/context';
import { Gateway } from '../../db/models/Gateway';
import { GatewayState } from '../../db/models/GatewayState';
import { included } from '../../db/rows';

const hasRunWithoutPicks = (
  { picklessSince, readingAt }: GatewayState,
  { offlineMinutes }: Context['factory'],
) =>
  picklessSince !== null &&
  readingAt !== null &&
  readingAt.getTime() - picklessSince.getTime() >= offlineMinutes * MINUTE;

interface Wanted {
  gatewayId?: string;
  /** Only those whose counter someone should look into. */
  onlyDoubtful?: boolean;
}

/** The states of the factory's working gateway looms, each with its loom, in the order of their codes. */
export const loadGatewayStates = async (context: Context, { gatewayId, onlyDoubtful }: Wanted) => {
  const { factory, now } = context;
  const longAgo = new Date(now + MAX_CLOCK_LEAD - factory.offlineMinutes * MINUTE);
  const states = await GatewayState.findAll({
    where: onlyDoubtful
      ? { [Op.or]: [{ counterBreak: { [Op.ne]: null } }, { picklessSince: { [Op.lte]: longAgo } }] }
      : {},
    include: {
      association: 'loom',
      attributes: ['code', 'gatewayId'],
      where: { factoryId: factory.id, gatewayId: gatewayId ?? { [Op.ne]: null }, retired: false },
    },
    raw: true,
    nest: true,
    transaction: context.transaction,
  });
  const wanted = states.filter(
    (state) => !onlyDoubtful || state.counterBreak || hasRunWithoutPicks(state, factory),
  );
  return sortByCode(wanted.map((state) => ({ state, code: included(state.loom).code }))).map(
    ({ state }) => state,
  );
};

export const isSilentSince = ({ factory, now }: Context, heardAt: Date) =>
  now - heardAt.getTime() >= factory.offlineMinutes * MINUTE;

/** The gravest thing that is wrong with a loom's readings. */
const problemOf = (context: Context, state: GatewayState): Api.GatewayLoom['problem'] => {
  const { good, suspect } = state.counter;
  if (isSilentSince(context, state.heardAt)) return 'silent';
  if (state.readingAt === null) return null;
  if (state.value === null) return 'failed_read';
  if (state.status === null) return 'no_status';
  if (good && suspect) return suspect.value < good.value ? 'dropped' : 'jumped';
  if (hasRunWithoutPicks(state, context.factory)) return 'no_picks';
  return state.counterBreak ? 'broke' : null;
};

export const listGatewayLooms = async (context: Context, gatewayId: string) => {
  orNotFound(await Gateway.findOne(within(context, { id: gatewayId })));
  return (await loadGatewayStates(context, { gatewayId })).map((state): Api.GatewayLoom => ({
    loomId: state.loomId,
    code: included(state.loom).code,
    readingAt: state.readingAt?.toISOString() ?? null,
    status: state.status,
    counter: state.value,
    believed: state.counter.good?.value ?? null,
    problem: problemOf(context, state),
    counterBreak: state.counterBreak && {
      ...pick(state.counterBreak, ['from', 'to']),
      at: toIso(state.counterBreak.endAt),
    },
  }));
};
