import { describe, expect, it } from 'vitest';

import { describeIssues } from '../refusal';
import { acceptInviteSchema, signUpSchema } from './accounts';
import { note } from './fields';
import { gatewayReadingSchema } from './gateways';
import { newLoomSchema } from './looms';
import { picks } from './production';
import { reportQuerySchema } from './reports';
import { clockTime } from './shifts';

const letters = (count) => 'x'.repeat(count);
const dates = (from, to) => ({ from, to });

describe.each([
  ['a loom code', newLoomSchema.shape.code, ['L', letters(12)], ['', '  ', letters(13), 'L\0']],
  ['a rated speed', newLoomSchema.shape.ratedPicksPerMin, [50, 2000], [49, 2001, '600']],
  ['a count of picks', picks, [0, 27_000], [-3, 12.5, 'abc']],
  ['a note', note, ['', letters(200)], [letters(201)]],
  [
    'a password',
    signUpSchema.shape.password,
    [letters(8), letters(128)],
    ['1234567', letters(129)],
  ],
  ['a shift time', clockTime, ['06:00', '6:00', '6.30'], ['24:00', '06:60', ':30', '6', '6.5']],
  [
    'a report range',
    reportQuerySchema,
    [dates('2027-01-01', '2027-01-01'), dates('2027-01-01', '2027-04-02')],
    [dates('2027-01-01', '2027-04-03'), dates('2027-01-02', '2027-01-01')],
  ],
])('%s', (_name, schema, good, bad) => {
  const isTaken = (value) => schema.safeParse(value).success;

  it('is taken up to its limits', () => {
    expect(good.filter(isTaken)).toEqual(good);
  });

  it('is refused beyond them', () => {
    expect(bad.filter(isTaken)).toEqual([]);
  });
});

describe('a reading', () => {
  const read = (more) =>
    gatewayReadingSchema.safeParse({ loom: 'L01', status: 'running', counter: 1, ...more }).data;

  it.each([
    1_799_350_000,
    1_799_350_000_000,
    '1799350000',
    '2027-01-07T19:26:40Z',
    '2027-01-08T00:56:40+05:30',
    '2027-01-08 00:56:40+0530',
  ])('may give its time as %j', (at) => {
    expect(read({ at }).at).toBe(1_799_350_000_000);
  });

  it('may not give a time without its zone', () => {
    expect(read({ at: '2027-01-07T19:26:40' })).toBeUndefined();
  });

  it('names the same loom however an accent is composed', () => {
    expect(read({ loom: 'E\u03012' }).loom).toBe('\u00c92');
  });

  it('may quote its numbers', () => {
    expect(read({ counter: '12', wrapsAt: '65536' })).toMatchObject({
      counter: 12,
      wrapsAt: 65_536,
    });
  });

  it.each(['27.001', '27,000', '27 000', ''])(
    'does not guess what the counter %j means',
    (counter) => {
      expect(read({ counter })).toBeUndefined();
    },
  );
});

describe('an invite token', () => {
  it('may be pasted as the whole link', () => {
    expect(acceptInviteSchema.shape.token.parse(' weftwatch://invite?token=a-b_c\n')).toBe('a-b_c');
  });
});

describe('a problem with a field', () => {
  it('is named by its code, and by an English sentence', () => {
    const { error } = newLoomSchema.pick({ code: true }).safeParse({ code: '' });

    expect(describeIssues(error)).toMatchObject({
      fieldCodes: { code: 'required' },
      fields: { code: 'Fill this in' },
    });
  });
});
