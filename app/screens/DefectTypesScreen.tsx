import { useTranslation } from 'react-i18next';

import { DefectTypeSheet } from '@/components/pages/quality/DefectTypeSheet';
import { useDefectTypesQuery } from '@/components/pages/quality/services/api';
import { SettingsList } from '@/components/pages/settings/SettingsList';
import { StarterButton } from '@/components/pages/settings/StarterButton';
import { localName } from '@/locales';

export const DefectTypesScreen = () => {
  const { t } = useTranslation();

  return (
    <SettingsList
      title={t('defectTypes.title')}
      icon="texture-box"
      addLabel={t('defectTypes.add')}
      empty={{ title: t('defectTypes.empty'), message: t('defectTypes.emptyHint') }}
      query={useDefectTypesQuery()}
      describe={(type) => ({
        title: localName(type.label),
        outOfUse: !type.active && t('settings.retired'),
      })}
      renderExtra={(types) =>
        !types.some(({ active }) => active) && <StarterButton list="defectTypes" />
      }
      renderSheet={(type, onClose) => <DefectTypeSheet type={type} onClose={onClose} />}
    />
  );
};
