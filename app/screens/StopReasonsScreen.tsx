import { useTranslation } from 'react-i18next';

import { SettingsList } from '@/components/pages/settings/SettingsList';
import { StarterButton } from '@/components/pages/settings/StarterButton';
import { kindLook } from '@/components/pages/stopReasons/kinds';
import { useStopReasonsQuery } from '@/components/pages/stopReasons/services/api';
import { StopReasonSheet } from '@/components/pages/stopReasons/StopReasonSheet';
import { localName } from '@/locales';
import { joinFacts } from '@/utils/words';

export const StopReasonsScreen = () => {
  const { t } = useTranslation();

  return (
    <SettingsList
      title={t('stopReasons.title')}
      icon="pause-circle-outline"
      addLabel={t('stopReasons.add')}
      empty={{ title: t('stopReasons.empty'), message: t('stopReasons.emptyHint') }}
      query={useStopReasonsQuery()}
      describe={(reason) => ({
        ...kindLook(reason.kind),
        title: localName(reason.label),
        subtitle: joinFacts(
          t(`stoppages.kind.${reason.kind}`),
          reason.code && t('stopReasons.hasCode', { code: reason.code }),
        ),
        outOfUse: !reason.active && t('settings.retired'),
      })}
      renderExtra={(reasons) =>
        !reasons.some(({ active }) => active) && <StarterButton list="stopReasons" />
      }
      renderSheet={(reason, onClose) => <StopReasonSheet reason={reason} onClose={onClose} />}
    />
  );
};
