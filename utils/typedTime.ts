import { toLatinDigits } from '@weftwatch/domain/digits';

/** Reads "6", "630", "6.30", "18:30" or "6:30 pm" as `HH:mm`. `null` if it is no time of day. */
export const readClockTime = (typed: string) => {
  const text = toLatinDigits(typed).toLowerCase().replace(/\s/g, '');
  const [, hourText, minute = '00', half] =
    /^(\d{1,2})(?:[:.,h]?([0-5]\d))?(am|pm)?$/.exec(text) ?? [];
  if (!hourText || Number(hourText) > (half ? 12 : 24) || (hourText === '24' && minute !== '00'))
    return null;

  const hour = half ? (Number(hourText) % 12) + (half === 'pm' ? 12 : 0) : Number(hourText) % 24;
  return `${String(hour).padStart(2, '0')}:${minute}`;
};
