import { compact, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { SheetButton } from '@/components/common/SheetButton';
import { describeSetup } from '@/components/pages/looms/density';
import { EditLoomSheet } from '@/components/pages/looms/EditLoomSheet';
import { RenameHallSheet } from '@/components/pages/looms/RenameHallSheet';
import { useLoomsQuery } from '@/components/pages/looms/services/api';
import { SettingsList } from '@/components/pages/settings/SettingsList';
import { joinFacts } from '@/utils/words';

export const LoomsScreen = () => {
  const { t } = useTranslation();

  return (
    <SettingsList
      title={t('looms.title')}
      icon="grid"
      addLabel={t('looms.add')}
      empty={{ title: t('looms.empty'), message: t('looms.emptyHint') }}
      query={useLoomsQuery()}
      describe={(loom) => ({
        title: loom.code,
        subtitle: joinFacts(loom.hall, describeSetup(loom)),
        icon: loom.gatewayId ? 'router-wireless' : 'counter',
        outOfUse: loom.retired && t('settings.retired'),
      })}

      renderExtra={(looms) => {
        const halls = uniq(compact(looms.map(({ hall }) => hall)));
        return (
          halls.length > 0 && (
            <SheetButton
              label={t('looms.renameHall')}
              renderSheet={(onClose) => <RenameHallSheet halls={halls} onClose={onClose} />}
            />
          )
        );
      }}
      renderSheet={(loom, onClose) => <EditLoomSheet loom={loom} onClose={onClose} />}
    />
  );
};
