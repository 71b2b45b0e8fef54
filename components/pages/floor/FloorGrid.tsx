import { useNavigation } from '@react-navigation/native';
import { awaitsFirstCount } from '@weftwatch/domain/counts';
import { canManage } from '@weftwatch/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { EmptyState } from '@/components/common/EmptyState';
import { CardGrid } from '@/components/layout/CardGrid';
import { Columns } from '@/components/layout/Columns';
import { FloorStopNotices } from '@/components/pages/powerCuts/FloorStopNotices';
import { widths } from '@/constants/theme';
import { useTarget } from '@/services/floor/hooks';
import { selectCurrentRun, selectFloorEfficiency, selectLooms } from '@/services/floor/selectors';
import { useAppSelector, usePermission } from '@/services/redux/hooks';

import { EfficiencyFigure } from './EfficiencyFigure';
import { FloorFilters, passes, type FloorFilter } from './FloorFilters';
import { LoomTile } from './LoomTile';
import { SetupCards } from './SetupCards';
import { ShiftStrip } from './ShiftStrip';
import { Shortcuts } from './Shortcuts';

const EVERYTHING: FloorFilter = { status: null, hall: null };

const FloorEfficiency = () => {
  const { t } = useTranslation();
  const percent = useAppSelector(selectFloorEfficiency);
  const total = useAppSelector((state) =>
    selectCurrentRun(state) ? selectLooms(state).filter(awaitsFirstCount).length : 0,
  );
  const note = total > 0 && t('floor.notCounted', { total });

  return (
    <EfficiencyFigure
      label={t('floor.efficiency')}
      percent={percent}
      target={useTarget()}
      note={note}
    />
  );
};

export const FloorGrid = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isManager = usePermission(canManage);
  const [filter, setFilter] = useState(EVERYTHING);
  const hasLooms = useAppSelector((state) => selectLooms(state).length > 0);
  const ids = useAppSelector(
    (state) => selectLooms(state).flatMap((loom) => (passes(loom, filter) ? loom.id : [])),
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
      action={{ label: t('floor.showAll'), onPress: () => setFilter(EVERYTHING) }}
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
              <Columns
                left={
                  <ShiftStrip>
                    <FloorEfficiency />
                  </ShiftStrip>
                }
                right={<Shortcuts hall={filter.hall} />}
              />
              <FloorStopNotices />
              <FloorFilters filter={filter} onChange={setFilter} />
            </>
          )}
        </>
      }
    />
  );
};
