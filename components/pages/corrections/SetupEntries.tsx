import type { LoomSetup } from '@weftwatch/domain/contracts/styles';
import { canSupervise } from '@weftwatch/domain/permissions';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { useStyleName } from '@/services/floor/hooks';
import type { LoomView } from '@/services/floor/selectors';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { usePermission } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

import { describeSetup } from '../looms/density';
import { useSetupsInfiniteQuery } from '../styles/services/api';
import { RecordList, voidBy } from './RecordList';

interface SetupEntriesProps {
  loom: LoomView;
}

export const SetupEntries = ({ loom }: SetupEntriesProps) => {
  const { t } = useTranslation();
  const { whenOf } = useFactoryTime();
  const styleNameOf = useStyleName();
  const isSupervisor = usePermission(canSupervise);

  // A beam's step is voided with its beam.
  const correctionsOf = ({ id: targetId, source }: LoomSetup) =>
    compact([
      source !== 'beam' && voidBy({ kind: 'voidStyleChange', loomId: loom.id, targetId }),
      source === 'styleChange' &&
        voidBy({ kind: 'voidStyleChange', loomId: null, targetId }, t('entries.voidAll')),
    ]);

  return (
    <RecordList
      query={useSetupsInfiniteQuery({ loomId: loom.id })}
      describe={(setup) => ({
        icon: 'texture',
        title: joinFacts(styleNameOf(setup.styleId), describeSetup(setup)),
        subtitle: joinFacts(whenOf(setup.at), t(`styles.source.${setup.source}`)),
      })}
      correctionsOf={(setup) => (isSupervisor ? correctionsOf(setup) : [])}
      empty={
        <EmptyState
          icon="texture"
          title={t('entries.noSetups')}
          message={t('entries.noSetupsHint')}
        />
      }
    />
  );
};
