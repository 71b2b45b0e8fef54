import { useNavigation } from '@react-navigation/native';
import { canSupervise } from '@weftwatch/domain/permissions';
import { SECOND } from '@weftwatch/domain/time';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SideBySide } from '@/components/common/SideBySide';
import { Columns } from '@/components/layout/Columns';
import { Fetched } from '@/components/layout/Fetched';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { useLoom } from '@/services/floor/hooks';
import { usePermission } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

import { LoomCharts } from './LoomCharts';
import { LoomStatusCard } from './LoomStatusCard';
import { useLoomDetailQuery } from './services/api';
import { ShiftTotals } from './ShiftTotals';
import { useLoomActions } from './useLoomActions';

// News of the loom fetches it at once. This keeps an open stoppage's minutes moving in between.
const POLLING = { pollingInterval: 30 * SECOND };

interface LoomDetailProps {
  loomId: string;
}

export const LoomDetail = ({ loomId }: LoomDetailProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { actionsFor, sheet } = useLoomActions({ glove: !usePermission(canSupervise) });
  const query = useLoomDetailQuery({ id: loomId }, POLLING);
  const detail = query.currentData;
  // A retired loom is not on the floor, but a report can still lead to it.
  const loom = useLoom(loomId) ?? (detail && { ...detail, isWaiting: false });
  const charts = <Fetched query={query}>{(fetched) => <LoomCharts detail={fetched} />}</Fetched>;
  if (!loom) return <LiveScreen title={t('loom.title')}>{charts}</LiveScreen>;

  const { end, start, stop, count, reason, quality, beam, idle } = actionsFor(loom);
  const [main, second, ...others] = compact([end, start, stop, reason, count, quality, beam, idle]);

  return (
    <LiveScreen
      title={loom.code}
      subtitle={joinFacts(loom.hall, loom.retired && t('settings.retired'))}
      width="wide"
      onRefresh={query.refetch}
      footer={
        main && (
          <SideBySide>
            <Button
              label={main.label}
              variant={end || start ? 'go' : 'primary'}
              onPress={main.onPress}
            />
            {second && <Button label={second.label} variant="secondary" onPress={second.onPress} />}
          </SideBySide>
        )
      }
    >
      <Columns
        left={
          <>
            <LoomStatusCard loom={loom} operatorName={detail?.operator?.name} />
            <ShiftTotals loom={loom} detail={detail} />
            <ListGroup>
              {others.map(({ icon, label, onPress }) => (
                <ListRow key={label} icon={icon} title={label} onPress={onPress} />
              ))}
              <ListRow
                icon="format-list-bulleted"
                title={t('entries.title')}
                onPress={() => navigate('LoomEntries', { loomId })}
              />
            </ListGroup>
          </>
        }
        right={charts}
      />
      {sheet}
    </LiveScreen>
  );
};
