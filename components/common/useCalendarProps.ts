import { useTranslation } from 'react-i18next';
import { en, registerTranslation } from 'react-native-paper-dates';

import { i18n } from '@/locales';

import { toCalendarDay } from './calendarDates';

// The library has no Gujarati. Its bare calendar shows only these two of its words, so every
// language gets them from our own files. Months and weekdays come from Intl.
for (const language of Object.keys(i18n.options.resources ?? {})) {
  const t = i18n.getFixedT(language);
  registerTranslation(language, {
    ...en,
    previous: t('common.calendar.previous'),
    next: t('common.calendar.next'),
  });
}

/** The first and last day that may be chosen, as `YYYY-MM-DD`. */
export interface DateBounds {
  min?: string;
  max?: string;
}

/** What the calendars for one day and for a range have in common. */
export const useCalendarProps = ({ min, max }: DateBounds) => ({
  locale: useTranslation().i18n.language,
  startWeekOnMonday: true,
  validRange: { startDate: toCalendarDay(min), endDate: toCalendarDay(max) },
});
