import type * as Api from '@weftwatch/domain/contracts/types';
import {
  starterBreakdowns,
  starterDefects,
  starterKeyOf,
  starterReasons,
  starterShifts,
} from '@weftwatch/domain/starterLists';

import type { Context } from '../../db/context';
import { lockFactory } from '../../db/locks';
import { listShifts } from '../../queries/schedule/listShifts';
import { listDefectTypes } from '../../queries/settings/listDefectTypes';
import { listStopReasons } from '../../queries/settings/listStopReasons';
import { addShift } from '../schedule/saveShift';
import { addDefectType, editDefectType } from './saveDefectType';
import { addStopReason, editStopReason } from './saveStopReason';

const isSameStarter = (name: string, names: { en: string }) =>
  starterKeyOf(name) === starterKeyOf(names.en);

const addReasons = async (context: Context, language: Api.Language) => {
  const stored = await listStopReasons(context);
  for (const names of Object.values(starterReasons)) {
    const known = stored.find(({ label }) => isSameStarter(label, names));
    const kind = starterBreakdowns.includes(names) ? 'breakdown' : 'stop';
    await (known
      ? editStopReason(context, known.id, { active: true })
      : addStopReason(context, { label: names[language], kind }));
  }
};

const addDefects = async (context: Context, language: Api.Language) => {
  const stored = await listDefectTypes(context);
  for (const names of Object.values(starterDefects)) {
    const known = stored.find(({ label }) => isSameStarter(label, names));
    await (known
      ? editDefectType(context, known.id, { active: true })
      : addDefectType(context, { label: names[language] }));
  }
};

/** It adds only what is missing, so it is safe to send again. */
export const addStarterList = async (
  context: Context,
  { list, language = 'en' }: Api.StarterRequest,
) => {
  await lockFactory(context, context.factory.id);
  if (list === 'stopReasons') return addReasons(context, language);
  if (list === 'defectTypes') return addDefects(context, language);

  const stored = (await listShifts(context)).filter(({ retired }) => !retired);
  for (const { names, ...hours } of starterShifts[list]) {
    if (!stored.some(({ name }) => isSameStarter(name, names)))
      await addShift(context, { name: names[language], ...hours });
  }
};
