import { summarySchema } from '@weftwatch/domain/contracts/reports';
import { describe, expect, it } from 'vitest';

import { aPhone, at, ok, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { briefsJob } from '../../jobs/timedJobs';

const backend = backendForFile();

/** Shift A has just ended. L01 is counted, and L02, which is denser, is not. */
const atTheBell = async () => {
  const mill = await backend.aMill();
  const { manager, loom, shifts } = mill;
  const dense = await mill.addLoom('L02', { picksPerMetre: 4000 });
  await ok(manager.start(dense));
  await ok(manager.startStoppage(loom, { at: at('06:00'), endAt: at('07:00') }));
  backend.setTime(at('14:00'));
  const run = { shiftId: shifts.A.id, date: TODAY };
  await ok(manager.count(loom, 228_000, run));
  return {
    ...mill,
    run,
    countTheRest: () => ok(manager.count(dense, 208_000, run)),
    brief: () => ok(manager.get('/brief')),
  };
};

describe('a brief', () => {
  it('equals the report for its run', async () => {
    const { manager, run, brief } = await atTheBell();

    expect(await brief()).toMatchObject(
      summarySchema.parse(await manager.report({ shiftId: run.shiftId })),
    );
  });

  it('ranks looms by the metres that they lost, not the picks', async () => {
    const { brief, countTheRest } = await atTheBell();
    await countTheRest();

    expect((await brief()).worstLooms).toMatchObject([
      { code: 'L01', lostMetres: 30, topReason: { label: 'Warp break' } },
      { code: 'L02', lostMetres: 20 },
    ]);
  });

  it('is compared with earlier runs of its own shift', async () => {
    const { manager, loom, brief } = await atTheBell();
    await ok(manager.count(loom, 100));
    backend.setTime(at('14:00', '2027-01-12'));

    expect((await brief()).usual).toMatchObject({ runs: 1, metres: 114 });
  });

  it('has each author’s latest note, whichever arrives last', async () => {
    const { supervisor, run, brief } = await atTheBell();
    await ok(
      supervisor.write('/handover-notes', { ...run, text: 'L02 needs a reed', at: at('13:55') }),
    );
    await ok(supervisor.write('/handover-notes', { ...run, text: 'All well', at: at('13:00') }));

    expect((await brief()).notes).toMatchObject([
      { text: 'L02 needs a reed', by: { name: 'Test Supervisor' } },
    ]);
  });
});

describe('its push', () => {
  const withReader = async () => {
    const mill = await atTheBell();
    const [phone, otherPhone] = [await aPhone(mill.manager), await aPhone(mill.supervisor)];
    await ok(mill.manager.patch('/me', { briefPush: true }));
    const pushes = async (to = phone) => {
      await Promise.all([briefsJob(), briefsJob()].map((onServer) => onServer(backend.services)));
      return backend.pushesTo(to);
    };
    return { ...mill, otherPhone, pushes };
  };

  it('waits for the counts', async () => {
    expect(await (await withReader()).pushes()).toEqual([]);
  });

  it('waits for a silent gateway, whose backlog may still come', async () => {
    const { addLoom, addGateway, countTheRest, pushes } = await withReader();
    backend.setTime(at('07:00'));
    const { send } = await addGateway([await addLoom('L03')]);
    await ok(send([{ loom: 'L03', status: 'running', counter: 0 }]));
    backend.setTime(at('14:00'));

    await countTheRest();

    expect(await pushes()).toEqual([]);
  });

  it('is sent once by two servers when they are in', async () => {
    const { countTheRest, pushes, run } = await withReader();
    await countTheRest();

    expect(await pushes()).toMatchObject([
      { title: 'Shift brief: A', body: '166 m · 75.7%', brief: run },
    ]);
  });

  it('is sent without them an hour after the bell', async () => {
    const { pushes } = await withReader();
    backend.passMinutes(60);

    expect(await pushes()).toHaveLength(1);
  });

  it('goes only to those who turned it on', async () => {
    const { countTheRest, pushes, otherPhone } = await withReader();
    await countTheRest();

    expect(await pushes(otherPhone)).toEqual([]);
  });
});

it('a loom’s detail can be that of an earlier run', async () => {
  const { manager, loom, run, shifts } = await atTheBell();
  backend.setTime(at('23:00'));

  expect(await ok(manager.get(`/looms/${loom.id}?${new URLSearchParams(run)}`))).toMatchObject({
    picks: 228_000,
    metres: 114,
    efficiencyPct: 79.2,
    downtimeMinutes: 60,
    timeline: [{ status: 'stopped' }, { status: 'running', endAt: at('14:00') }],
    previous: null,
    next: { shiftId: shifts.B.id },
  });
});
