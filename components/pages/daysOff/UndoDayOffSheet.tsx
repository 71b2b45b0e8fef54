import type { DayOff } from '@weftwatch/domain/contracts/shifts';
import { useTranslation } from 'react-i18next';

import { ConfirmAction } from '@/components/layout/ConfirmAction';
import { describeDay } from '@/utils/words';

import { useUndoDayOffMutation } from './services/api';

interface UndoDayOffSheetProps {
  dayOff: DayOff;
  onClose: () => void;
}

export const UndoDayOffSheet = ({ dayOff, onClose }: UndoDayOffSheetProps) => {
  const { t } = useTranslation();
  const [undo] = useUndoDayOffMutation();
  return (
    <ConfirmAction
      title={t('daysOff.undoTitle', { day: describeDay(dayOff.date) })}
      message={t('daysOff.undoMessage')}
      confirmLabel={t('daysOff.undo')}
      action={() => undo({ id: dayOff.id }).unwrap()}
      onClose={onClose}
    />
  );
};
