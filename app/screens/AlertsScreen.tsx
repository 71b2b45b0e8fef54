import { alertTypeSchema, type Alert } from '@weftwatch/domain/contracts/alerts';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/common/ChipRow';
import { PickerChip } from '@/components/common/PickerChip';
import { Segments } from '@/components/common/Segments';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { Toolbar } from '@/components/layout/Toolbar';
import { ActiveAlerts } from '@/components/pages/alerts/ActiveAlerts';
import { FetchedAlerts } from '@/components/pages/alerts/FetchedAlerts';
import { selectLooms } from '@/services/floor/selectors';
import { useAppSelector, usePlan } from '@/services/redux/hooks';

const MOST_WITHOUT_FILTERS = 5;

export const AlertsScreen = () => {
  const plan = usePlan();
  const { t } = useTranslation();
  const [list, setList] = useState<'active' | 'resolved'>('active');

  const [type, setType] = useState<Alert['type'] | null>(null);
  const [loomId, setLoomId] = useState<string | null>(null);
  const looms = useAppSelector(
    (state) => selectLooms(state).map(({ id, code }) => ({ value: id, label: code })),
    isEqual,
  );
  const filter = {
    state: list === 'resolved' ? list : undefined,
    type: type ?? undefined,
    loomId: loomId ?? undefined,
  };

  const isFiltered = Object.values(filter).some(Boolean);
  const isLong = useAppSelector(
    (state) => state.snapshot.alerts.items.length > MOST_WITHOUT_FILTERS,
  );
  const types = alertTypeSchema.options.filter((value) => plan?.hasGateways || value !== 'offline');

  return (
    <LiveScreen title={t('alerts.title')} subtitle={plan?.factory.name} scroll={false}>
      <Toolbar>
        <Segments
          label={t('alerts.title')}
          options={[
            { value: 'active', label: t('alerts.active') },
            { value: 'resolved', label: t('alerts.state.resolved') },
          ]}
          value={list}
          onChange={setList}
        />
        {(isFiltered || isLong) && (
          <ChipRow>
            <PickerChip
              label={t('alerts.filterByType')}
              options={[
                { value: null, label: t('alerts.allTypes') },
                ...types.map((value) => ({
                  value,
                  label: t(`alerts.type.${value}`),
                })),
              ]}
              value={type}
              onChange={setType}
            />
            <PickerChip
              label={t('alerts.filterByLoom')}
              options={[{ value: null, label: t('alerts.allLooms') }, ...looms]}
              value={loomId}
              onChange={setLoomId}
            />
          </ChipRow>
        )}
      </Toolbar>
      {isFiltered ? <FetchedAlerts filter={filter} /> : <ActiveAlerts />}
    </LiveScreen>
  );
};
