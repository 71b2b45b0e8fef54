import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ChipRow } from '@/components/common/ChipRow';
import { statusIcons } from '@/components/common/icons';
import { Keypad } from '@/components/common/Keypad';
import { Readout } from '@/components/common/Readout';
import { Sheet } from '@/components/common/Sheet';
import { selectLooms } from '@/services/floor/selectors';
import { useAppSelector } from '@/services/redux/hooks';

const MOST_OFFERED = 8;

const numberOf = (code: string) => /0*(\d+)\D*$/.exec(code)?.[1] ?? '';

interface JumpSheetProps {
  onClose: () => void;
}

export const JumpSheet = ({ onClose }: JumpSheetProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [typed, setTyped] = useState('');
  const looms = useAppSelector(selectLooms).filter(({ code }) => numberOf(code).startsWith(typed));
  const offered = partition(looms, ({ code }) => numberOf(code) === typed)
    .flat()
    .slice(0, MOST_OFFERED);

  const open = (loomId: string) => {
    onClose();
    navigate('LoomDetail', { loomId });
  };

  return (
    <Sheet title={t('floor.jump')} onClose={onClose}>
      <Readout label={t('floor.loomNumber')} value={typed} />
      <ChipRow>
        {offered.map(({ id, code, status }) => (
          <Button
            key={id}
            label={code}
            icon={statusIcons[status]}
            variant="secondary"
            onPress={() => open(id)}
          />
        ))}
        {offered.length === 0 && (
          <Button disabled label={t('common.noMatches')} onPress={onClose} />
        )}
      </ChipRow>
      <Keypad value={typed} onChange={setTyped} />
    </Sheet>
  );
};
