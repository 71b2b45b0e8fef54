import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { SideBySide } from '@/components/common/SideBySide';
import { toastError } from '@/components/layout/toastError';

import { useSaveShiftMutation } from './services/api';

const starters = {
  two: [
    ['day', '08:00', '20:00'],
    ['night', '20:00', '08:00'],
  ],
  three: [
    ['morning', '06:00', '14:00'],
    ['evening', '14:00', '22:00'],
    ['night', '22:00', '06:00'],
  ],
} as const;

export const ShiftStarters = () => {
  const { t } = useTranslation();
  const [saveShift] = useSaveShiftMutation();

  const add = async (starter: keyof typeof starters) => {
    for (const [name, start, end] of starters[starter]) {
      await saveShift({ name: t(`shifts.starter.${name}`), start, end }).unwrap();
    }
  };

  return (
    <SideBySide>
      <Button
        label={t('shifts.starter.two')}
        variant="secondary"
        size="small"
        onPress={() => add('two').catch(toastError)}
      />
      <Button
        label={t('shifts.starter.three')}
        variant="secondary"
        size="small"
        onPress={() => add('three').catch(toastError)}
      />
    </SideBySide>
  );
};
