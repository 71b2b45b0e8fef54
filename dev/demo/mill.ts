import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';

import { catchUpFactory } from '../../server/src/commands/schedule/catchUpFactory';
import { claimWrite, type WriteContext } from '../../server/src/commands/writes/writes';
import { inTransaction, type MemberContext } from '../../server/src/db/context';
import { Factory } from '../../server/src/db/models/Factory';
import { listMembers, presentMember } from '../../server/src/queries/accounts/listMembers';
import { listLooms } from '../../server/src/queries/looms/listLooms';
import { listDefectTypes } from '../../server/src/queries/settings/listDefectTypes';
import { listStopReasons } from '../../server/src/queries/settings/listStopReasons';
import { listStyles } from '../../server/src/queries/settings/listStyles';
import type { Services } from '../../server/src/services';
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
  // The crew acts at past moments, which the server must not take for a clock that was put back.
  const contextAt = async (at: number) => {
    const { runsStoredAt } = orNotFound(await Factory.findByPk(ready.factoryId));
    const clock = heldClock(Math.max(at, Number(runsStoredAt)));
    return { ...(await catchUpFactory({ ...services, clock }, ready)), now: at };
  };
  const contextOf = async (member: Api.Member, at: number): Promise<MemberContext> => ({
    ...(await contextAt(at)),
    member,
  });

  const context = await contextAt(diary.livedUntil);
  const members = (await listMembers(context)).map(presentMember);
  const reasons = await listStopReasons(context);
  const memberWith = (login: { email: string }) =>
    orNotFound(members.find(({ email }) => email === login.email));

  return {
    ...ready,
    story,
    contextAt,
    /** Runs a member's command at that moment, whatever the server's own clock says. */
    command: async (
      member: Api.Member,
      at: number,
      perform: (context: MemberContext) => Promise<unknown>,
    ) => inTransaction(await contextOf(member, at), perform),
    /** The same for a write from the floor, which is made once for its id. */
    write: async <Input extends Api.Write>(
      member: Api.Member,
      at: number,
      input: Input,
      perform: (context: WriteContext, input: Input) => Promise<object>,
    ) =>
      inTransaction(await contextOf(member, at), async (context) => {
        const first = await claimWrite(context, { id: input.id, action: 'demo', subjectId: null });
        const madeAt = input.at ? Date.parse(input.at) : at;
        if (!first) await perform({ ...context, madeAt }, input);
      }),
    members,
    manager: memberWith(demoLogins.manager),
    supervisor: memberWith(demoLogins.supervisor),
    operator: memberWith(demoLogins.operator),
    defectTypes: await listDefectTypes(context),
    styles: await listStyles(context),
    reasonWithCode: (code?: string) => orNotFound(reasons.find((reason) => reason.code === code)),
    looms: (await listLooms(context)).flatMap(({ id, code }) => {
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
