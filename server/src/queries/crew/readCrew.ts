import type * as Api from '@weftwatch/domain/contracts/types';
import { COUNT_GRACE } from '@weftwatch/domain/limits';
import { operatorPeriodsIn } from '@weftwatch/domain/operatorPeriods';
import { presentSpan } from '@weftwatch/domain/spans';
import { DAY, toIsoOrNull } from '@weftwatch/domain/time';
import { groupBy, uniqBy } from 'es-toolkit';

import type { Context } from '../../db/context';
import type { Device } from '../../db/models/Device';
import { listOperators } from '../accounts/listMembers';
import { loadAssignments } from '../schedule/loadAssignments';
import { runsAround } from '../schedule/plannedRuns';

export const readCrew = async (context: Context, device: Device): Promise<Api.Crew> => {
  const { now } = context;
  const runs = await runsAround(context, { startAt: now - COUNT_GRACE, endAt: now + DAY });
  const assignments = [...(await loadAssignments(context, runs)).values()];
  const periods = runs.flatMap((run) =>
    assignments.flatMap((ofLoom) => operatorPeriodsIn(run, ofLoom)),
  );
  const periodsOf = groupBy(periods, ({ operatorId }) => operatorId);

  return {
    deviceId: device.id,
    deviceName: device.name,
    operators: (await listOperators(context)).map(({ userId, shownName, language, pin }) => ({
      userId,
      name: shownName,
      language,
      pinSetAt: toIsoOrNull(pin?.setAt ?? null),
      pinLockedUntil: toIsoOrNull(pin?.tries.lockedUntil ?? null),
      works: uniqBy(periodsOf[userId] ?? [], ({ startAt, endAt }) => `${startAt} ${endAt}`).map(
        presentSpan,
      ),
    })),
  };
};
