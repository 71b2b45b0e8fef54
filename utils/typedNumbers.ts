import { toLatinDigits } from '@weftwatch/domain/digits';

export type NumberProblem = 'empty' | 'negative' | 'notANumber' | 'notWhole';

export type ReadNumber =
  { value: number; problem?: undefined } | { value?: undefined; problem: NumberProblem };

/** In thousands (125,000) or in lakhs (1,25,000), with one kind of separator. */
const GROUPED = /^[1-9]\d{0,2}([.,])(\d{2,3}\1)*\d{3}$/;

const withoutSeparators = (text: string) => text.replace(/[.,]/g, '');

/** Arabic and Persian keyboards have a decimal mark and a thousands mark of their own. */
const toLatinMarks = (text: string) => text.replace(/\u066b/g, '.').replace(/\u066c/g, '');

/** `decimalMark` settles "1,250". Without one, the number must be whole. */
const read = (typed: string, decimalMark?: string): ReadNumber => {
  const text = toLatinMarks(toLatinDigits(typed)).replace(/[\s'’]/g, '');
  if (text === '') return { problem: 'empty' };
  if (/^[-−–][\d.,]+$/.test(text)) return { problem: 'negative' };
  if (/^\d+$/.test(text)) return { value: Number(text) };

  const marks = text.replace(/\d/g, '');
  if (GROUPED.test(text) && marks !== decimalMark)
    return { value: Number(withoutSeparators(text)) };

  const [, whole = '', mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const isWholePart = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(mark ?? ''));
  if (!mark || !isWholePart || whole + fraction === '') return { problem: 'notANumber' };
  if (!decimalMark) return { problem: 'notWhole' };
  return { value: Number(`${withoutSeparators(whole)}.${fraction}`) };
};

export const readDecimal = (typed: string, decimalMark: string) =>
  read(typed, toLatinMarks(decimalMark));

export const readWhole = (typed: string) => read(typed);
