import type * as Api from '@weftwatch/domain/contracts/types';
import { REASON_WANTED_MINUTES } from '@weftwatch/domain/limits';

import type { Context } from '../../db/context';
import { countWithoutReason } from '../../db/sql/read/searches';
import { listBeamsDue } from '../beams/listBeams';
import { listChecks } from './listChecks';

export const countToDo = async (context: Context): Promise<Api.ToDo> => {
  const [reasons, checks, beams] = await Promise.all([
    countWithoutReason(context, REASON_WANTED_MINUTES),
    listChecks(context, {}),
    listBeamsDue(context),
  ]);
  return { reasons, checks: checks.total, beams: beams.length };
};
