import { weekdayOf } from '@weftwatch/domain/time';

import { i18n } from '@/locales';
import { describeDay } from '@/utils/words';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0] as const;

export const weekdayOptions = () =>
  MONDAY_FIRST.map((value) => ({ value, label: i18n.t(`shifts.weekday.d${value}`) }));

export const describeWeekdays = (weekdays: number[]) => {
  const chosen = weekdayOptions().filter(({ value }) => weekdays.includes(value));
  return chosen.length === MONDAY_FIRST.length
    ? i18n.t('shifts.everyDay')
    : chosen.map(({ label }) => label).join(', ');
};

/** "Mon, 18 Jan". */
export const describeWeekday = (date: string) =>
  `${weekdayOptions().find(({ value }) => value === weekdayOf(date))?.label}, ${describeDay(date)}`;
