import { languageSchema, type Language } from '@weftwatch/domain/contracts/members';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/common/PickerSheet';
import { i18n } from '@/locales';
import { chooseLanguage, currentLanguage } from '@/services/language';
import { useRuntime } from '@/services/useRuntime';

import { changeProfile } from './services/api';

/** Each in its own script, so that its readers can find it from any other. */
export const languageNames: Record<Language, string> = { en: 'English', hi: 'हिन्दी', gu: 'ગુજરાતી' };

export const languageOptions = languageSchema.options.map((value) => ({
  value,
  label: languageNames[value],
}));

interface LanguageSheetProps {
  onClose: () => void;
}

export const LanguageSheet = ({ onClose }: LanguageSheetProps) => {
  const { t } = useTranslation();
  const { account, device, services } = useRuntime();

  const choose = async (language: Language) => {
    await (device.isShared
      ? i18n.changeLanguage(language)
      : chooseLanguage(services.storage, language));
    // The server wants it for slips and shared devices. The screens do not wait for that.
    if (account.member) await Promise.allSettled([changeProfile(account, { language })]);
  };
  return (
    <PickerSheet
      title={t('profile.language')}
      options={languageOptions}
      value={currentLanguage()}
      onChange={(language) => void choose(language)}
      onClose={onClose}
    />
  );
};
