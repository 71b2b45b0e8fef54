import { useNavigation } from '@react-navigation/native';
import { canSupervise } from '@weftwatch/domain/permissions';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SideBySide } from '@/components/common/SideBySide';
import { Columns } from '@/components/layout/Columns';
import { Fetched } from '@/components/layout/Fetched';
import { LiveScreen } from '@/components/layout/LiveScreen';
import type { Routes } from '@/constants/routes';
import { useStyles } from '@/services/floor/hooks';
import { usePermission } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

import { LoomCharts } from './LoomCharts';
import { LoomStatusCard } from './LoomStatusCard';
import { RangeFigures } from './RangeFigures';
import { useLoomDetailQuery } from './services/api';
import { ShiftTotals } from './ShiftTotals';
import { useAnyLoom } from './useAnyLoom';
import { useLoomActions } from './useLoomActions';
import { useShownRun } from './useShownRun';

export const LoomDetail = (opened: Routes['LoomDetail']) => {
  const { loomId, range } = opened;
  const { pastRun, showRun } = useShownRun(opened);
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isSupervisor = usePermission(canSupervise);
  const hasStyles = useStyles().length > 0;
  const { actionsFor, sheet } = useLoomActions({ glove: !isSupervisor, pastRun });
  const query = useLoomDetailQuery({ id: loomId, ...pastRun });
  const detail = query.currentData;
  const loom = useAnyLoom(loomId);
  const charts = <Fetched query={query}>{(fetched) => <LoomCharts detail={fetched} />}</Fetched>;
  if (!loom) return <LiveScreen title={t('loom.title')}>{charts}</LiveScreen>;

  const { end, start, stop, take, repair, count, reason, quality, beam, idle } = actionsFor(loom);
  const isCountedByGateway = loom.gatewayId !== null && loom.status !== 'offline';
  const lessUrgent = isCountedByGateway
    ? [quality, beam, idle, count]
    : [count, quality, beam, idle];
  const [main, second, ...others] = compact([
    end,
    start,
    stop,
    reason,
    take,
    repair,
    ...lessUrgent,
  ]);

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
            <LoomStatusCard
              loom={loom}
              operatorName={pastRun ? undefined : detail?.operator?.name}
            />
            <ShiftTotals loom={loom} detail={detail} pastRun={pastRun} onStep={showRun} />
            <ListGroup>
              {others.map(({ icon, label, onPress }) => (
                <ListRow key={label} icon={icon} title={label} onPress={onPress} />
              ))}
              {isSupervisor && hasStyles && !loom.retired && (
                <ListRow
                  icon="texture"
                  title={t('styles.change')}
                  onPress={() => navigate('ChangeStyle', { loomId })}
                />
              )}
              <ListRow
                icon="format-list-bulleted"
                title={t('entries.title')}
                onPress={() => navigate('LoomEntries', { loomId })}
              />
            </ListGroup>
          </>
        }
        right={
          <>
            {range && <RangeFigures query={{ ...range, loomId }} />}
            {charts}
          </>
        }
      />
      {sheet}
    </LiveScreen>
  );
};
