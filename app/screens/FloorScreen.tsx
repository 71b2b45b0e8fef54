import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { isTablet } from '@/components/layout/isTablet';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { EVERYTHING } from '@/components/pages/floor/floorFilter';
import { FloorGrid } from '@/components/pages/floor/FloorGrid';
import { FloorMenu } from '@/components/pages/floor/FloorMenu';
import { JumpSheet } from '@/components/pages/floor/JumpSheet';
import { Overview } from '@/components/pages/floor/Overview';
import { selectLooms } from '@/services/floor/selectors';
import { useAppSelector, usePlan } from '@/services/redux/hooks';

// So few tiles are found sooner by eye than by their number.
const MOST_LOOMS_WITHOUT_JUMP = 12;

export const FloorScreen = () => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EVERYTHING);
  const [isOverview, setIsOverview] = useState(false);
  const [sheet, setSheet] = useState<'menu' | 'jump' | null>(null);
  const isLarge = useAppSelector((state) => selectLooms(state).length > MOST_LOOMS_WITHOUT_JUMP);
  const isWallBoard = isOverview && isTablet();
  const Looms = isOverview ? Overview : FloorGrid;

  return (
    <LiveScreen
      title={t('floor.title')}
      subtitle={usePlan()?.factory.name}
      leading={
        isLarge &&
        !isWallBoard && (
          <IconButton icon="magnify" label={t('floor.jump')} onPress={() => setSheet('jump')} />
        )
      }
      action={
        <>
          <IconButton
            icon={isOverview ? 'view-grid-outline' : 'apps'}
            label={t(isOverview ? 'floor.tiles' : 'floor.overview')}
            onPress={() => setIsOverview(!isOverview)}
          />
          <IconButton
            icon="dots-vertical"
            label={t('floor.actions')}
            disabled={isWallBoard}
            onPress={() => setSheet('menu')}
          />
        </>
      }
      width="full"
      scroll={false}
    >
      <Looms filter={filter} onChange={setFilter} />
      {sheet === 'menu' && (
        <FloorMenu filter={filter} onChange={setFilter} onClose={() => setSheet(null)} />
      )}
      {sheet === 'jump' && <JumpSheet onClose={() => setSheet(null)} />}
    </LiveScreen>
  );
};
