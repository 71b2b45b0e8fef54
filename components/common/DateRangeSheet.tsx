import { addToDate } from '@weftwatch/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar } from 'react-native-paper-dates';

import { Button } from './Button';
import { describeRange, fromCalendarDay, toCalendarDay, type DateRange } from './calendarDates';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { useCalendarProps, type DateBounds } from './useCalendarProps';

interface TappedDays {
  startDate: Date | undefined;
  endDate: Date | undefined;
}

/** One tapped day is a range of that day alone. */
const rangeOf = ({ startDate, endDate }: TappedDays): DateRange | undefined =>
  startDate && { from: fromCalendarDay(startDate), to: fromCalendarDay(endDate ?? startDate) };

interface DateRangeSheetProps extends Pick<DateBounds, 'max'> {
  title: string;
  value?: DateRange;
  maxDays?: number;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export const DateRangeSheet = ({
  title,
  value,
  max,
  maxDays,
  onChange,
  onClose,
}: DateRangeSheetProps) => {
  const { t } = useTranslation();
  const calendarProps = useCalendarProps({ max });
  const [days, setDays] = useState<TappedDays>({
    startDate: toCalendarDay(value?.from),
    endDate: toCalendarDay(value?.to),
  });

  const range = rangeOf(days);
  const tooLong = !!range && !!maxDays && range.to >= addToDate(range.from, maxDays);

  const apply = () => {
    onClose();
    if (range) onChange(range);
  };

  const summary = range ? describeRange(range, calendarProps.locale) : t('common.calendar.noRange');

  return (
    <Sheet
      title={title}
      subtitle={t('common.calendar.chooseRange')}
      contentHeight={Infinity}
      onClose={onClose}
      footer={
        <>
          {tooLong ? (
            <Notice tone="error" message={t('common.calendar.tooLong', { days: maxDays })} />
          ) : (
            <Notice icon="calendar-range-outline" message={summary} />
          )}
          <Button label={t('common.apply')} disabled={!range || tooLong} onPress={apply} />
        </>
      }
    >
      <Calendar {...calendarProps} {...days} mode="range" onChange={setDays} />
    </Sheet>
  );
};
