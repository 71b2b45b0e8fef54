import { MAX_LOOMS_AT_ONCE } from '@weftwatch/domain/limits';
import { codeKey } from '@weftwatch/domain/loomCodes';
import { range } from 'es-toolkit';

const split = (code: string) => {
  const [, prefix = '', digits = ''] = /^(.*?)(\d+)$/.exec(code) ?? [];
  return { prefix, digits };
};

/** Every code from "L01" to "L48", or just to "48". `null` if the two make no range. */
export const codeRange = (first: string, last: string) => {
  const from = split(first);
  const to = split(last);
  const size = Number(to.digits) - Number(from.digits) + 1;
  const sharePrefix = to.prefix === '' || codeKey(to.prefix) === codeKey(from.prefix);
  if (!from.digits || !to.digits || !sharePrefix || size < 1 || size > MAX_LOOMS_AT_ONCE)
    return null;

  return range(size).map(
    (step) => from.prefix + String(Number(from.digits) + step).padStart(from.digits.length, '0'),
  );
};
