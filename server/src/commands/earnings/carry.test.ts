import { addToDate } from '@weftwatch/domain/time';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { seeded } from '../../../../domain/test/seeded';
import { at, ok, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { PayPeriod } from '../../db/models/PayPeriod';

const backend = backendForFile();

const PERIODS = 4;
const dateOf = (day) => addToDate(TODAY, day);
const oneOf = (items, dice) => items[dice % items.length];

/** Each reaches back to a day that may be closed. */
const changes = {
  count: async ({ manager, loom, shifts, counts }, date, dice) =>
    counts.push(await ok(manager.count(loom, 1 + dice * 97, { shiftId: shifts.A.id, date }))),
  voidCount: ({ manager, counts }, _date, dice) =>
    counts.length > 0 && ok(manager.void('production', oneOf(counts, dice))),
  reassign: ({ assign, operators, loom }, date, dice) =>
    assign(oneOf([...operators, null], dice), [loom], { date }),
  changeStyle: ({ manager, loom, styles }, date, dice) =>
    ok(
      manager.write('/style-changes', {
        styleId: oneOf(styles, dice).id,
        loomIds: [loom.id],
        at: at('09:17', date),
      }),
    ),
  setRate: ({ manager, styles }, from, dice) =>
    ok(
      manager.post('/piece-rates', {
        styleId: oneOf([...styles, {}], dice).id ?? null,
        per: oneOf(['metre', 'thousandPicks'], dice),
        amount: `1.${dice}`,
        from,
      }),
    ),
  adjust: ({ manager, operators }, date, dice) =>
    ok(
      manager.write('/pay-adjustments', {
        operatorId: oneOf(operators, dice).userId,
        date,
        amount: `-${dice}.25`,
        note: 'Advance',
      }),
    ),
};

const aChange = fc.record({
  name: fc.constantFrom(...Object.keys(changes)),
  day: fc.nat(PERIODS),
  dice: fc.nat(999),
});
const changesByDay = fc.array(fc.array(aChange, { maxLength: 5 }), {
  minLength: PERIODS + 1,
  maxLength: PERIODS + 1,
});

const aPayingMill = async () => {
  backend.setTime(at('07:00'));
  const mill = await backend.aMill({ shifts: [{ name: 'A', start: '06:00', end: '14:00' }] });
  const { manager, operator, loom } = mill;
  await mill.assign(operator, [loom], { repeat: true });
  await ok(
    manager.post('/piece-rates', { styleId: null, per: 'metre', amount: '1.85', from: dateOf(1) }),
  );
  const styles = await Promise.all(
    [2362.2, 3150].map((picksPerMetre) =>
      ok(manager.post('/styles', { name: `S${picksPerMetre}`, picksPerMetre })),
    ),
  );
  return {
    ...mill,
    styles,
    counts: [],
    operators: [operator, await ok(manager.post('/members', { name: 'Relief' }))],
  };
};

const paiseIn = (lines) => sumBy(lines, ({ amount }) => Number(amount?.replace('.', '') ?? 0));
const linesOf = (statement, { userId }) =>
  statement.operators.find(({ operatorId }) => operatorId === userId)?.lines ?? [];

it('keeps each closed statement, and carries exactly what a fresh calculation adds to it', async () => {
  const property = fc.asyncProperty(changesByDay, async (days) => {
    const mill = await aPayingMill();
    const read = (from, to = from) => mill.manager.report({ from, to }, '/earnings');
    const statements = [];
    for (const [today, ofDay] of days.entries()) {
      backend.setTime(at('15:00', dateOf(today)));
      await changes.count(mill, dateOf(today), 900);
      for (const { name, day, dice } of ofDay)
        await changes[name](mill, dateOf(day % (today + 1)), dice);
      if (today < PERIODS)
        await ok(mill.manager.post('/pay-periods', { from: dateOf(today), to: dateOf(today) }));
      statements.push(await read(dateOf(today)));
    }

    const closed = statements.slice(0, PERIODS);
    for (const statement of closed) expect(await read(statement.from)).toEqual(statement);

    // With its closings forgotten, the mill calculates each day afresh.
    await PayPeriod.destroy({ where: { factoryId: mill.manager.factoryId } });
    for (const statement of closed) {
      const fresh = await read(statement.from);
      for (const operator of mill.operators) {
        const own = linesOf(statement, operator).filter(({ kind }) => kind !== 'carried');
        const carried = statements
          .flatMap((later) => linesOf(later, operator))
          .filter(({ period }) => period?.from === statement.from);
        expect(paiseIn([...own, ...carried])).toBe(paiseIn(linesOf(fresh, operator)));
        expect(carried.filter(({ causes }) => causes.length === 0)).toEqual([]);
      }
    }
  });

  await fc.assert(property, { ...seeded(6), endOnFailure: true });
});
