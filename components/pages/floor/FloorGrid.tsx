import { useNavigation } from '@react-navigation/native';
import { canManage } from '@weftwatch/domain/permissions';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { EmptyState } from '@/components/common/EmptyState';
import { CardGrid } from '@/components/layout/CardGrid';
import { Columns } from '@/components/layout/Columns';
import { FloorStopNotices } from '@/components/pages/powerCuts/FloorStopNotices';
import { widths } from '@/constants/theme';
import { selectLooms } from '@/services/floor/selectors';
import { useAppSelector, usePermission } from '@/services/redux/hooks';

import { EVERYTHING, selectShownLooms, type FilterProps } from './floorFilter';
import { FloorFilters } from './FloorFilters';
import { FloorStrip } from './FloorStrip';
import { LoomTile } from './LoomTile';
import { SetupCards } from './SetupCards';
import { ToDoLine } from './ToDoLine';

export const FloorGrid = ({ filter, onChange }: FilterProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isManager = usePermission(canManage);
  const hasLooms = useAppSelector((state) => selectLooms(state).length > 0);
  const ids = useAppSelector(
    (state) => selectShownLooms(state, filter).map(({ id }) => id),
    shallowEqual,
  );

  const noneAdded = isManager ? (
    <EmptyState
      icon="grid"
      title={t('floor.noLooms')}
      action={{ label: t('looms.add'), icon: 'plus', onPress: () => navigate('Looms') }}
    />
  ) : (
    <EmptyState icon="grid" title={t('looms.empty')} message={t('floor.noLoomsHint')} />
  );
  const noneMatch = (
    <EmptyState
      icon="filter-outline"
      title={t('floor.noMatch')}
      action={{ label: t('floor.showAll'), onPress: () => onChange(EVERYTHING) }}
    />
  );

  return (
    <CardGrid
      ids={ids}
      minCardWidth={widths.tile}
      renderCard={(id) => <LoomTile loomId={id} />}
      empty={hasLooms ? noneMatch : undefined}
      header={
        <>
          {!hasLooms && noneAdded}
          <SetupCards />

          {hasLooms && (
            <>
              <Columns tight left={<FloorStrip hall={filter.hall} />} right={<ToDoLine />} />
              <FloorStopNotices />
              <FloorFilters filter={filter} onChange={onChange} />
            </>
          )}
        </>
      }
    />
  );
};
