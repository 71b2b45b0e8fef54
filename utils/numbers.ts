import { roundTenth } from '@weftwatch/domain/efficiency';
import { memoize } from 'es-toolkit';
import { getLocales } from 'expo-localization';

// Numbers follow the phone's region, whichever language is chosen: 1,25,000 in India.

/** What stands in for a figure that does not exist. */
export const NO_FIGURE = '—';

const formatWith = memoize(
  (decimals: number) =>
    new Intl.NumberFormat(getLocales()[0].languageTag, {
      minimumFractionDigits: decimals === 1 ? 1 : 0,
      maximumFractionDigits: decimals,
    }),
);

export const decimalMark = () => getLocales()[0].decimalSeparator ?? '.';

export const formatWhole = (value: number) => formatWith(0).format(value);

export const formatTenths = (value: number) => formatWith(1).format(roundTenth(value));

/** For showing a typed number back without rounding it. */
export const formatExact = (value: number) => formatWith(3).format(value);

export const formatPercent = (value: number | null) =>
  value === null ? NO_FIGURE : `${formatTenths(value)}%`;

/** A number as it stands in a field, ready to be read again. */
export const toTyped = (value: number | null | undefined) =>
  String(value ?? '').replace('.', decimalMark());

/** A code in fives, which are easy to read out. */
export const inGroups = (digits: string) => digits.replace(/\d{5}(?=\d)/g, '$& ');

/** One of the server's decimal strings, with exactly the decimals that it has. With a currency, it is money. */
export const formatDecimal = (decimal: string, currency?: string) => {
  const decimals = decimal.split('.')[1]?.length ?? 0;
  return Number(decimal).toLocaleString(getLocales()[0].languageTag, {
    ...(currency && { style: 'currency', currency }),
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
};
