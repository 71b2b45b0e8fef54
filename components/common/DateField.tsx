import { useState } from 'react';
import { Calendar } from 'react-native-paper-dates';

import { sizes } from '@/constants/theme';

import { describeDate, fromCalendarDay, toCalendarDay } from './calendarDates';
import type { FieldWords } from './Field';
import { FieldButton } from './FieldButton';
import { Sheet } from './Sheet';
import { useCalendarProps, type DateBounds } from './useCalendarProps';

interface DateFieldProps extends FieldWords, DateBounds {
  /** `YYYY-MM-DD`. */
  value?: string;
  onChange: (date: string) => void;
}

export const DateField = ({ value, onChange, min, max, ...fieldProps }: DateFieldProps) => {
  const [open, setOpen] = useState(false);
  const calendarProps = useCalendarProps({ min, max });

  const choose = ({ date }: { date?: Date }) => {
    setOpen(false);
    if (date) onChange(fromCalendarDay(date));
  };

  return (
    <>
      <FieldButton
        {...fieldProps}
        icon="calendar-blank-outline"
        text={value ? describeDate(value, calendarProps.locale) : undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={fieldProps.label}
          contentHeight={sizes.calendar}
          onClose={() => setOpen(false)}
        >
          <Calendar
            {...calendarProps}
            mode="single"
            date={toCalendarDay(value)}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
};
