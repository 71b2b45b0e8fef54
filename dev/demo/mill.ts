import { orNotFound, Refusal } from '@weftwatch/domain/refusal';

import { listDefectTypes } from '../../server/src/defectTypes/listDefectTypes';
import { listLooms } from '../../server/src/looms/listLooms';
import { listMembers } from '../../server/src/members/listMembers';
import { readFactory } from '../../server/src/runs/inFactory';
import type { Services } from '../../server/src/services';
import { listStopReasons } from '../../server/src/stopReasons/listStopReasons';
import { heldClock } from '../server/clock';
import { simulateLoom } from '../simulator/loom';
import { digestOf } from '../simulator/random';
import type { Diary } from './diary';
import { looms, profileOf } from './layout';
import { demoLogins } from './logins';
import { storyAround } from './story';

/** People change the demo mill too. What their changes rule out, the simulated crew leaves undone. */
export const unlessRefused = <Result>(command: Promise<Result>) =>
  command.catch((error: unknown) => {
    if (error instanceof Refusal) return null;
    throw error;
  });

/** The mill that was set up, with a simulated loom behind each stored one. */
export const openMill = async (services: Services, diary: Required<Diary>) => {
  const { ready } = diary;
  const story = storyAround(diary.firstStartAt);
  const servicesAt = (at: number): Services => ({ ...services, clock: heldClock(at) });
  const scopeAt = (at: number) => readFactory(servicesAt(at), ready);

  const scope = await scopeAt(diary.livedUntil);
  const members = await listMembers(scope);
  const reasons = await listStopReasons(scope);
  const memberWith = (login: { email: string }) =>
    orNotFound(members.find(({ email }) => email === login.email));

  return {
    ...ready,
    story,
    /** For a command given at that moment, whatever the server's own clock says. */
    servicesAt,
    scopeAt,
    members,
    manager: memberWith(demoLogins.manager),
    supervisor: memberWith(demoLogins.supervisor),
    defectTypes: await listDefectTypes(scope),
    reasonWithCode: (code?: string) => orNotFound(reasons.find((reason) => reason.code === code)),
    looms: (await listLooms(scope)).flatMap(({ id, code }) => {
      const loom = looms.find((planned) => planned.code === code);
      if (!loom) return [];
      return { id, ...loom, ...simulateLoom(profileOf(loom), story.plannedStopsOf(code)) };
    }),
    /** The same deed always has the same id, so work that is done again changes nothing. */
    idOf: (...deed: (string | number)[]) =>
      digestOf(ready.factoryId, ...deed)
        .toString('hex', 0, 16)
        .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
};

export type Mill = Awaited<ReturnType<typeof openMill>>;
export type MillLoom = Mill['looms'][number];
