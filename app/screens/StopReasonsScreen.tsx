import { useTranslation } from 'react-i18next';

import { SettingsList } from '@/components/pages/settings/SettingsList';
import { kindLook } from '@/components/pages/stopReasons/kinds';
import { ReasonStarter } from '@/components/pages/stopReasons/ReasonStarter';
import { useStopReasonsQuery } from '@/components/pages/stopReasons/services/api';
import { StopReasonSheet } from '@/components/pages/stopReasons/StopReasonSheet';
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
        title: reason.label,
        subtitle: joinFacts(
          t(`stoppages.kind.${reason.kind}`),
          reason.code && t('stopReasons.hasCode', { code: reason.code }),
        ),
        outOfUse: !reason.active && t('settings.retired'),
      })}
      renderExtra={(reasons) => !reasons.some(({ active }) => active) && <ReasonStarter />}
      renderSheet={(reason, onClose) => <StopReasonSheet reason={reason} onClose={onClose} />}
    />
  );
};
