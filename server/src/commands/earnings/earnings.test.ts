import { randomUUID } from 'node:crypto';

import { addToDate } from '@weftwatch/domain/time';
import ExcelJS from 'exceljs';
import { describe, expect, it } from 'vitest';

import { at, ok, refused, statusesOf, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';

const backend = backendForFile();

const TOMORROW = addToDate(TODAY, 1);

/** The operator wove 100.5 m on L01 today, and the shift is over. */
const aWorkedDay = async (amount = '1.85') => {
  const mill = await backend.aMill({ shifts: [{ name: 'A', start: '06:00', end: '14:00' }] });
  const { manager, operator, loom } = mill;
  await mill.assign(operator, [loom], { repeat: true });
  backend.setTime(at('14:00'));
  const count = await ok(manager.count(loom, 201_000, { shiftId: mill.shifts.A.id, date: TODAY }));
  const setRate = (more) =>
    ok(manager.post('/piece-rates', { styleId: null, per: 'metre', amount, from: TODAY, ...more }));
  if (amount) await setRate({});

  return {
    ...mill,
    count,
    setRate,
    earnings: (from = TODAY, to = from, person = manager) =>
      person.report({ from, to }, '/earnings'),
    close: (from = TODAY, to = from) => manager.post('/pay-periods', { from, to }),
    adjust: (more) =>
      manager.write('/pay-adjustments', {
        operatorId: operator.userId,
        date: TODAY,
        note: 'Rent',
        ...more,
      }),
  };
};

describe('a line', () => {
  it('is rounded half up, where a float would round down', async () => {
    const { earnings } = await aWorkedDay('1.15');

    expect((await earnings()).operators).toMatchObject([
      { amount: '115.58', lines: [{ quantity: '100.50', rate: '1.15' }] },
    ]);
  });

  it('takes its style’s own rate before the default', async () => {
    const { manager, loom, earnings, setRate } = await aWorkedDay();
    const { id: styleId } = await ok(
      manager.post('/styles', { name: 'Satin', picksPerMetre: 2000 }),
    );
    await ok(manager.write('/style-changes', { styleId, loomIds: [loom.id], at: at('10:00') }));
    await setRate({ styleId, per: 'thousandPicks', amount: '0.925' });

    expect((await earnings()).operators[0].lines).toMatchObject([
      { styleName: null, quantity: '50.25', amount: '92.96' },
      { styleName: 'Satin', quantity: '100.50', amount: '92.96' },
    ]);
  });

  it('has no amount, rather than 0, before the first rate’s date', async () => {
    const { earnings, setRate } = await aWorkedDay('');
    await setRate({ amount: '2', from: TOMORROW });

    expect((await earnings()).operators[0].lines).toMatchObject([
      { metres: '100.50', amount: null },
    ]);
  });

  it('has no decimals in a currency that has none', async () => {
    const { manager, earnings, setRate } = await aWorkedDay('');
    await ok(manager.patch('/factory', { currency: 'vnd' }));
    await setRate({ amount: '555' });

    expect(await earnings()).toMatchObject({ currency: 'VND', amount: '55778' });
  });
});

it('the currency stays once there is a rate', async () => {
  expect(await (await aWorkedDay()).manager.patch('/factory', { currency: 'USD' })).toMatchObject(
    refused(409, 'currency_in_use'),
  );
});

it('work with no operator is shown by its shift', async () => {
  const { earnings, assign, loom } = await aWorkedDay();
  await assign(null, [loom]);

  expect(await earnings()).toMatchObject({
    operators: [],
    withoutOperator: [{ date: TODAY, shiftName: 'A', metres: '100.50' }],
  });
});

it('an operator gets only their own row and total', async () => {
  const { earnings, adjust, operator, supervisor } = await aWorkedDay();
  await ok(adjust({ operatorId: supervisor.userId, amount: '9000' }));

  expect(await earnings(TODAY, TODAY, operator)).toMatchObject({
    amount: '185.93',
    operators: [{ shifts: [{ amount: '185.93' }] }],
  });
});

describe('an advance', () => {
  it('is taken off once, however often it is sent', async () => {
    const { earnings, adjust } = await aWorkedDay();
    const advance = { id: randomUUID(), amount: '-100' };
    await Promise.all([ok(adjust(advance)), ok(adjust(advance))]);

    expect((await earnings()).amount).toBe('85.93');
  });

  it('is given back when it is voided', async () => {
    const { earnings, adjust, manager } = await aWorkedDay();
    await ok(manager.void('pay-adjustments', await ok(adjust({ amount: '-100' }))));

    expect((await earnings()).amount).toBe('185.93');
  });

  it('is not rounded unseen', async () => {
    expect(await (await aWorkedDay()).adjust({ amount: '-1.005' })).toMatchObject(
      refused(400, 'too_many_decimals'),
    );
  });
});

describe('a period', () => {
  it('cannot be closed while one of its shifts is under way', async () => {
    const { close } = await aWorkedDay();
    backend.setTime(at('13:59', TOMORROW));

    expect(await close(TODAY, TOMORROW)).toMatchObject(refused(409, 'period_not_ended'));
  });

  it('is closed once by two managers at the same moment', async () => {
    const { close } = await aWorkedDay();

    expect(await statusesOf([close(), close()])).toEqual([201, 409]);
  });

  it('shows an operator only their own part once it is closed', async () => {
    const { earnings, adjust, close, operator, supervisor } = await aWorkedDay();
    await ok(adjust({ operatorId: supervisor.userId, amount: '9000' }));
    await ok(close());

    expect(JSON.stringify(await earnings(TODAY, TODAY, operator))).not.toMatch(/9000\.|9185\./);
  });

  it.each([
    [
      'counts',
      '18.50',
      ({ manager, loom, count }) => ok(manager.count(loom, 221_000, { replaces: count.id })),
    ],
    ['rate', '15.07', ({ setRate }) => setRate({ amount: '2' })],
    ['adjustment', '-50.00', ({ adjust }) => ok(adjust({ amount: '-50' }))],
    [
      'style',
      '-61.98',
      async ({ manager, loom }) => {
        const { id: styleId } = await ok(
          manager.post('/styles', { name: 'Satin', picksPerMetre: 3000 }),
        );
        await ok(manager.write('/style-changes', { styleId, loomIds: [loom.id], at: at('06:00') }));
      },
    ],
  ])('carries a later change of %s into the next one', async (cause, amount, change) => {
    const mill = await aWorkedDay();
    await ok(mill.close());
    await change(mill);

    expect((await mill.earnings(TOMORROW)).operators).toMatchObject([
      { lines: [{ kind: 'carried', date: TOMORROW, causes: [cause], amount }] },
    ]);
  });
});

describe('an advance that is larger than the wages', () => {
  const closedInDebt = async (carryDebts, from = TOMORROW) => {
    const mill = await aWorkedDay();
    await ok(mill.adjust({ amount: '-200' }));
    await ok(mill.manager.post('/pay-periods', { from: TODAY, to: TODAY, carryDebts }));
    return mill.earnings(from, TOMORROW);
  };

  it('is owed in the next period', async () => {
    expect((await closedInDebt(true)).operators).toMatchObject([
      { lines: [{ kind: 'debt', date: TOMORROW, amount: '-14.07' }] },
    ]);
  });

  it('counts once in dates that span the closing', async () => {
    expect((await closedInDebt(true, TODAY)).amount).toBe('-14.07');
  });

  it('can be settled with the period instead', async () => {
    expect((await closedInDebt(false)).operators).toEqual([]);
  });
});

it('a mistyped rate in a closed period carries nothing once it is removed', async () => {
  const { manager, setRate, close, earnings } = await aWorkedDay('');
  await setRate({ amount: '1.85', from: addToDate(TODAY, -1) });
  await ok(close());
  const mistyped = await setRate({ amount: '185' });

  await ok(manager.call('DELETE', `/piece-rates/${mistyped.id}`));

  expect((await earnings(TOMORROW)).operators).toEqual([]);
});

describe('a workbook', () => {
  const download = async ({ manager }, path, filters = '') => {
    const response = await fetch(`${backend.url}${path}?from=${TODAY}&to=${TODAY}${filters}`, {
      headers: { authorization: `Bearer ${await manager.freshToken()}` },
    });
    const { worksheets } = await new ExcelJS.Workbook().xlsx.load(await response.arrayBuffer());
    return { sheet: worksheets[0], disposition: response.headers.get('content-disposition') };
  };

  it.each(['007', '1E5', '=1+1'])(
    'has real dates and numbers, and keeps the code %s as text',
    async (code) => {
      const mill = await aWorkedDay();
      await ok(mill.manager.patch(`/looms/${mill.loom.id}`, { code }));
      const { sheet } = await download(mill, '/reports/export.xlsx');

      expect(['A2', 'C2', 'I2'].map((cell) => sheet.getCell(cell).value)).toEqual([
        new Date(TODAY),
        code,
        100.5,
      ]);
    },
  );

  it('has a frozen header', async () => {
    expect((await download(await aWorkedDay(), '/reports/export.xlsx')).sheet.views).toMatchObject([
      { state: 'frozen', ySplit: 1 },
    ]);
  });

  it('is named after its filters', async () => {
    const mill = await aWorkedDay();
    const { disposition } = await download(
      mill,
      '/reports/export.xlsx',
      `&operatorId=${mill.operator.userId}`,
    );

    expect(disposition).toContain('weftwatch-2027-01-11-2027-01-11-Test_Operator.xlsx');
  });

  it('of earnings shows money to the smallest unit', async () => {
    const { sheet } = await download(await aWorkedDay(), '/earnings/export.xlsx');

    expect(sheet.getCell('D2').numFmt).toBe('0.00');
  });

  it('of earnings has a row for each operator', async () => {
    const { sheet } = await download(await aWorkedDay(), '/earnings/export.xlsx');

    expect(sheet.getRow(2).values.slice(1)).toEqual(['Test Operator', '3', 100.5, 185.93, 0]);
  });
});
