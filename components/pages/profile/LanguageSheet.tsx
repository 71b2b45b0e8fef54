import { languageSchema, type Language } from '@weftwatch/domain/contracts/members';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/common/PickerSheet';
import { chooseLanguage, currentLanguage } from '@/services/language';
import { useRuntime } from '@/services/useRuntime';

/** Each in its own script, so that its readers can find it from any other. */
export const languageNames: Record<Language, string> = { en: 'English', hi: 'हिन्दी', gu: 'ગુજરાતી' };

interface LanguageSheetProps {
  onClose: () => void;
}

export const LanguageSheet = ({ onClose }: LanguageSheetProps) => {
  const { t } = useTranslation();
  const { storage } = useRuntime().services;
  return (
    <PickerSheet
      title={t('profile.language')}
      options={languageSchema.options.map((value) => ({ value, label: languageNames[value] }))}
      value={currentLanguage()}
      onChange={(language) => void chooseLanguage(storage, language)}
      onClose={onClose}
    />
  );
};
