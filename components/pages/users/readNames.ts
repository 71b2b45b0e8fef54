import type { NewOperator } from '@weftwatch/domain/contracts/crew';
import { toLatinDigits } from '@weftwatch/domain/digits';

const LIST_MARK = /^\s*(\d+[.)]|[-–•*])\s*/;
const NUMBER_FIRST = /^(\S*\d\S*?)[\s,;:-]+(\D+)$/;
const NUMBER_LAST = /^(\D+?)\s*[\t,;]\s*(\S*\d\S*)$/;

const tidy = (name: string) => name.replace(/\s+/g, ' ').replace(/[\s,;]+$/, '');

const readLine = (line: string): Pick<NewOperator, 'name' | 'staffNumber'> => {
  const [, before, nameAfter] = NUMBER_FIRST.exec(line) ?? [];
  const [, nameBefore, after] = NUMBER_LAST.exec(line) ?? [];
  return { name: tidy(nameAfter ?? nameBefore ?? line), staffNumber: before ?? after };
};

/** A name on each line, as pasted from a chat or a spreadsheet. A staff number may stand beside it. */
export const readNames = (text: string) =>
  toLatinDigits(text)
    .split(/[\r\n]+/)
    .map((line) => line.replace(LIST_MARK, '').trim())
    .filter(Boolean)
    .map(readLine);
