import { describe, expect, it } from 'vitest';

import { aPhone, at, ok } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';

const backend = backendForFile();

/** L01 runs outside any hall, and M1 to M3 run in the hall North. */
const aRunningShed = async () => {
  const mill = await backend.aMill();
  const { supervisor, reason } = mill;
  const north = await mill.addLooms(3, { hall: 'North' });
  await Promise.all([mill.loom, ...north].map((loom) => ok(supervisor.start(loom))));
  const cutPower = (more?) =>
    ok(supervisor.write('/floor-stops', { reasonId: reason.id, ...more }));
  const statuses = async () => (await supervisor.floor()).looms.map(({ status }) => status);
  return { ...mill, north, cutPower, statuses };
};

describe('a floor stop', () => {
  it('stops only the hall that it names', async () => {
    const { cutPower, statuses } = await aRunningShed();

    await cutPower({ hall: 'north' });

    expect(await statuses()).toEqual(['running', 'stopped', 'stopped', 'stopped']);
  });

  it('leaves idle and stopped looms alone, and names them', async () => {
    const { supervisor, north, cutPower } = await aRunningShed();
    await ok(supervisor.idle(north[0]));
    await ok(supervisor.startStoppage(north[1]));

    expect(await cutPower()).toMatchObject({
      stopped: [{ code: 'L01' }, { code: 'M3' }],
      skipped: [
        { code: 'M1', status: 'idle' },
        { code: 'M2', status: 'stopped' },
      ],
    });
  });

  it('can be entered for a past period', async () => {
    const { supervisor, cutPower } = await aRunningShed();
    backend.setTime(at('16:00'));

    await cutPower({ at: at('09:00'), endAt: at('09:30') });

    expect(await supervisor.report()).toMatchObject({ downtimeMinutes: 120, stoppageCount: 4 });
  });

  it('resumes the looms that it stopped, and no others', async () => {
    const { supervisor, loom, cutPower, statuses } = await aRunningShed();
    await ok(supervisor.startStoppage(loom));
    const { id } = await cutPower();
    backend.passMinutes(10);

    await ok(supervisor.write(`/floor-stops/${id}/end`));

    expect(await statuses()).toEqual(['stopped', 'running', 'running', 'running']);
  });

  it('is in the plan with the looms that it still holds', async () => {
    const { supervisor, north, cutPower } = await aRunningShed();
    const { id } = await cutPower({ hall: 'North', at: at('06:30') });

    await Promise.all(north.slice(1).map((loom) => ok(supervisor.idle(loom))));

    const { floorStops } = await ok(supervisor.get('/floor/plan'));
    expect(floorStops).toMatchObject([{ id, openLoomIds: [north[0].id] }]);
  });

  it('gives each person one push, however few its looms', async () => {
    const { manager, cutPower } = await aRunningShed();
    const phone = await aPhone(manager);
    await cutPower({ hall: 'North' });

    backend.passMinutes(5);
    await backend.runRules();

    expect(await backend.pushesTo(phone)).toMatchObject([
      { title: '3 looms stopped', body: 'Warp break: M1, M2, M3' },
    ]);
  });
});
