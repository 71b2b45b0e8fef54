import { useNavigation } from '@react-navigation/native';
import type { ReportQuery } from '@weftwatch/domain/contracts/reports';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { useFollowFloor } from '@/components/layout/useFollowFloor';

import { RankedLoomRow } from './RankedLoomRow';
import { useRankingQuery } from './services/api';

const SHOWN = 3;

interface WorstLoomsProps {
  query: ReportQuery;
}

/** The way to Machine analytics, with the looms that hold the floor back most. */
export const WorstLooms = ({ query }: WorstLoomsProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const ranking = useRankingQuery(query);
  useFollowFloor(ranking);
  const bottlenecks = ranking.currentData?.looms.filter((loom) => loom.bottleneck);

  return (
    <ListGroup>
      <ListRow
        icon="podium"
        title={t('analytics.title')}
        subtitle={bottlenecks && t('analytics.belowTarget', { count: bottlenecks.length })}
        onPress={() => navigate('Analytics', query)}
      />
      {bottlenecks?.slice(0, SHOWN).map((loom) => (
        <RankedLoomRow key={loom.loomId} loom={loom} range={query} />
      ))}
    </ListGroup>
  );
};
