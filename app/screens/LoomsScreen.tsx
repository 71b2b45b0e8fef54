import { compact, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { SheetButton } from '@/components/common/SheetButton';
import { densityOf } from '@/components/pages/looms/loomForm';
import { LoomSheet } from '@/components/pages/looms/LoomSheet';
import { RenameHallSheet } from '@/components/pages/looms/RenameHallSheet';
import { useLoomsQuery } from '@/components/pages/looms/services/api';
import { SettingsList } from '@/components/pages/settings/SettingsList';
import { formatExact } from '@/utils/numbers';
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
      describe={(loom) => {
        const { unit, value } = densityOf(loom.picksPerMetre);
        return {
          title: loom.code,
          subtitle: joinFacts(
            loom.hall,
            t('units.picksPerMin', { value: loom.ratedPicksPerMin }),
            `${formatExact(value)} ${t(`looms.per.${unit}`)}`,
          ),

          icon: loom.gatewayId ? 'router-wireless' : 'counter',
          outOfUse: loom.retired && t('settings.retired'),
        };
      }}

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
      renderSheet={(loom, onClose) => <LoomSheet loom={loom} onClose={onClose} />}
    />
  );
};
