import { screen } from '@testing-library/react-native';

import { fill, gone, openAs, serverForFile, shown, tap } from './support/app';

const server = serverForFile();
const { at, ok } = backend;

/** Shift A is over: L01 wove 75% and lost an hour to a warp break; L02 wove 90%. */
const aFinishedShift = async (operatorName = 'Weaver') => {
  const mill = await server.aMill({ shifts: [{ name: 'A', start: '06:00', end: '14:00' }] });
  const { manager, loom } = mill;
  await mill.assign(await mill.addMember('operator', operatorName), [loom]);
  await ok(manager.count(loom, 216_000));
  await ok(manager.count(await mill.addLoom('L02'), 259_200));
  await ok(manager.startStoppage(loom, { at: at('06:00'), endAt: at('07:00') }));
  server.setTime(at('16:00'));
  return mill;
};

describe('Reports', () => {
  it('say so when nothing was produced', async () => {
    await openAs(server, (await server.aMill()).manager);

    await tap('Reports', 'Last month');

    expect(await shown('No production recorded for this selection')).toBeOnTheScreen();
  });

  it('name the losses, as shares of capacity', async () => {
    await openAs(server, (await aFinishedShift()).manager);

    await tap('Reports');

    expect(await shown('Warp break 6.3%, Unexplained 11.3%')).toBeOnTheScreen();
  });

  describe('with a manual loom that finished a shift with no count', () => {
    const ITS_SHIFT = /Jan.* · A$/;
    const anUncountedLoom = async () => {
      const { manager, addLoom } = await aFinishedShift();
      await ok(manager.start(await addLoom('L03'), { at: at('08:00') }));
      return { manager, ...(await openAs(server, manager)) };
    };

    it('point it out', async () => {
      await anUncountedLoom();

      await tap('Reports');

      expect(await shown(/^1 count is missing/)).toBeOnTheScreen();
    });

    it('lead to its count, for the shift that lacks it', async () => {
      const { manager } = await anUncountedLoom();
      await tap('Reports', 'To check', ITS_SHIFT, 'Enter the count');

      await fill({ 'Picks woven': '500' });
      await tap('Save');

      await gone('L03 · Count missing');
      expect(await manager.report()).toMatchObject({ picks: 475_700, missingCounts: 0 });
    });

    it('keep it listed, and lead to its count, while that waits on the phone', async () => {
      const { phone } = await anUncountedLoom();
      await tap('Reports', 'To check', ITS_SHIFT, 'Enter the count');
      phone.goOffline();
      await fill({ 'Picks woven': '500' });
      await tap('Save');
      await gone('Save');

      await tap(ITS_SHIFT);

      expect(await shown('L03 · Count · 500 picks')).toBeOnTheScreen();
    });
  });

  it('mark a bottleneck in Machine analytics', async () => {
    await openAs(server, (await aFinishedShift()).manager);

    await tap('Reports', 'Machine analytics');

    await shown('90.0%');
    expect(screen.getAllByText('Bottleneck')).toHaveLength(1);
  });

  it('lead from a bottleneck in Machine analytics to its loom', async () => {
    await openAs(server, (await aFinishedShift()).manager);
    await tap('Reports', 'Machine analytics');

    await tap(/Warp break · 1 h 0 min\s0\.5 stops per 100,000 picks/);
    expect(await shown('Top stop reasons')).toBeOnTheScreen();
  });

  it('share a PDF in which a name stays text', async () => {
    const { phone } = await openAs(server, (await aFinishedShift('<b>Ravi</b>')).manager);
    await tap('Reports', 'Export', 'Share as PDF');
    await gone('Share as PDF');

    const [[name, html]] = phone.sharing.sharePdf.mock.calls;
    expect(name).toBe('weftwatch-2027-01-11-2027-01-11.pdf');
    expect(html).toContain('82.5%');
    expect(html).toContain('&lt;b&gt;Ravi&lt;/b&gt;');
  });

  it('share a CSV with the mark by which Excel reads non-Latin names', async () => {
    const { phone } = await openAs(server, (await aFinishedShift('रवि पटेल')).manager);
    await tap('Reports', 'Export', 'Share as CSV');
    await gone('Share as CSV');

    const [[, bytes]] = phone.sharing.shareCsv.mock.calls;
    expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(new TextDecoder().decode(bytes)).toContain('2027-01-11,A,L01,,रवि पटेल,');
  });
});
