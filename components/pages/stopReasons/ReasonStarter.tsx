import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { toastError } from '@/components/layout/toastError';

import { useSaveStopReasonMutation } from './services/api';

// The commonest come first, where they need no scrolling.
const USUAL_REASONS = [
  ['warpBreak', 'stop'],
  ['weftBreak', 'stop'],
  ['selvedge', 'stop'],
  ['beamChange', 'stop'],
  ['noWeft', 'stop'],
  ['cleaning', 'stop'],
  ['mechanical', 'breakdown'],
  ['electrical', 'breakdown'],
  ['powerCut', 'stop'],
  ['other', 'stop'],
] as const;

export const ReasonStarter = () => {
  const { t } = useTranslation();
  const [save] = useSaveStopReasonMutation();
  const addAll = async () => {
    for (const [name, kind] of USUAL_REASONS)
      await save({ label: t(`stopReasons.usual.${name}`), kind }).unwrap();
  };
  return (
    <Button
      label={t('stopReasons.addUsual')}
      variant="secondary"
      size="small"
      onPress={() => addAll().catch(toastError)}
    />
  );
};
