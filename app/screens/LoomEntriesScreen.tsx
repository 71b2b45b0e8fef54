import { compact, union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/common/FilterChips';
import { Loading } from '@/components/common/Loading';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { Toolbar } from '@/components/layout/Toolbar';
import { BeamEntries } from '@/components/pages/corrections/BeamEntries';
import { CountEntries } from '@/components/pages/corrections/CountEntries';
import { DefectEntries } from '@/components/pages/corrections/DefectEntries';
import { IdleEntries } from '@/components/pages/corrections/IdleEntries';
import { SetupEntries } from '@/components/pages/corrections/SetupEntries';
import { StoppageEntries } from '@/components/pages/corrections/StoppageEntries';
import { useAnyLoom } from '@/components/pages/loomDetail/useAnyLoom';
import type { ScreenProps } from '@/constants/routes';
import type { LoomView } from '@/services/floor/selectors';
import { usePlan } from '@/services/redux/hooks';

const RepairEntries = ({ loom }: { loom: LoomView }) => (
  <StoppageEntries loom={loom} kind="breakdown" />
);

const lists = {
  counts: CountEntries,
  stoppages: StoppageEntries,
  repairs: RepairEntries,
  idle: IdleEntries,
  defects: DefectEntries,
  beams: BeamEntries,
  setups: SetupEntries,
};
type ListName = keyof typeof lists;

export const LoomEntriesScreen = ({ route }: ScreenProps<'LoomEntries'>) => {
  const { t } = useTranslation();
  const loom = useAnyLoom(route.params.loomId);
  const [name, setName] = useState<ListName>(
    route.params.list ?? (loom?.gatewayId ? 'stoppages' : 'counts'),
  );
  const List = lists[name];
  const plan = usePlan();
  const inUse = compact<ListName | false | undefined>([
    'counts',
    'stoppages',
    plan?.hasRepairs && 'repairs',
    'idle',
    'defects',
    plan?.hasBeams && 'beams',
    'setups',
  ]);
  // The list that was asked for comes first, or its chip could be out of view.
  const offered = union(compact([route.params.list]), inUse);

  return (
    <LiveScreen title={t('entries.title')} subtitle={loom?.code} scroll={false}>
      <Toolbar>
        <FilterChips
          label={t('entries.title')}
          options={offered.map((value) => ({
            value,
            label: t(`entries.list.${value}`),
          }))}
          value={name}
          onChange={setName}
        />
      </Toolbar>
      {loom ? <List loom={loom} /> : <Loading />}
    </LiveScreen>
  );
};
