import type { StarterList } from '@weftwatch/domain/contracts/factory';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { toastError } from '@/components/layout/toastError';
import { currentLanguage } from '@/services/language';

import { useAddStarterListMutation } from './services/api';

interface StarterButtonProps {
  list: StarterList;
}

/** Adds one of the usual lists with a tap. */
export const StarterButton = ({ list }: StarterButtonProps) => {
  const { t } = useTranslation();
  const [add] = useAddStarterListMutation();

  return (
    <Button
      label={t(`settings.starter.${list}`)}
      variant="secondary"
      size="small"
      onPress={() => add({ list, language: currentLanguage() }).unwrap().catch(toastError)}
    />
  );
};
