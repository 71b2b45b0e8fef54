import type * as Api from '@weftwatch/domain/contracts/types';
import { metresIn, payoutOf } from '@weftwatch/domain/earnings/lines';
import { capitalize, pick } from 'es-toolkit';

import type { Table } from '../../http/downloads';
import { decimalsOf } from './payRecords';

// A spreadsheet has only floats, and holds any amount of up to 15 digits exactly as it is written.
const toCell = (decimal: string | null) => (decimal === null ? 'No rate' : Number(decimal));

const cellsOf = (line: Api.PayLine) => {
  switch (line.kind) {
    case 'work':
      return {
        style: line.styleName,
        quantity: toCell(line.quantity),
        unit: line.per === 'metre' ? 'Metres' : '1,000 picks',
        rate: toCell(line.rate),
      };
    case 'carried':
      return {
        date: line.date,
        note: `${line.period.from} to ${line.period.to}: ${line.causes.join(', ')}`,
      };
    default:
      return { date: line.date, note: line.note };
  }
};

export const earningsTables = (earnings: Api.Earnings): Table[] => {
  const { from, to, state, operators, withoutOperator, currency } = earnings;
  const { toPay, owed } = payoutOf(earnings);
  const numbers = {
    picks: '0',
    metres: '0.00',
    unrated: '0.00',
    quantity: '0.00',
    rate: '0.00##',
    amount: (0).toFixed(decimalsOf(currency)),
  };
  const who = { name: 'Operator', staffNumber: 'Staff number' };
  const amount = `Amount (${currency})`;
  const lines = operators.flatMap((slip) =>
    slip.lines.map((line) => ({
      ...pick(slip, ['name', 'staffNumber']),
      kind: capitalize(line.kind),
      ...cellsOf(line),
      amount: toCell(line.amount),
    })),
  );

  return [
    {
      name: 'Operators',
      numbers,
      columns: { ...who, metres: 'Metres', amount, unrated: 'Metres with no rate' },
      batches: [
        operators.map((slip) => ({
          ...slip,
          metres: toCell(slip.metres),
          amount: toCell(slip.amount),
          unrated: toCell(metresIn(slip.lines.filter((line) => line.amount === null))),
        })),
      ],
    },
    {
      name: 'Lines',
      numbers,
      columns: {
        ...who,
        kind: 'Line',
        date: 'Date',
        style: 'Style',
        quantity: 'Quantity',
        unit: 'Unit',
        rate: 'Rate',
        amount,
        note: 'Note',
      },
      batches: [lines],
    },
    {
      name: 'No operator',
      numbers,
      columns: { date: 'Date', shiftName: 'Shift', picks: 'Picks', metres: 'Metres' },
      batches: [withoutOperator.map((shift) => ({ ...shift, metres: toCell(shift.metres) }))],
    },
    {
      name: 'Period',
      numbers,
      columns: { label: state === 'closed' ? 'Closed' : 'Not final', date: 'Date', amount },
      batches: [
        [
          { label: 'From', date: from },
          { label: 'To', date: to },
          { label: 'To pay', amount: toCell(toPay) },
          { label: 'Owed by operators', amount: toCell(owed) },
        ],
      ],
    },
  ];
};
