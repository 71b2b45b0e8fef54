import type { Ranking } from '@weftwatch/domain/contracts/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { GroupedList } from '@/components/common/GroupedList';
import { Segments } from '@/components/common/Segments';
import { useIsWide } from '@/components/common/useColumnCount';
import { AgeNotice } from '@/components/layout/AgeNotice';
import { Fetched, type Query } from '@/components/layout/Fetched';
import { spacing } from '@/constants/theme';
import { usePlan } from '@/services/redux/hooks';

import { RepairCard } from '../repairs/RepairCard';
import { RankedLoomRow } from './RankedLoomRow';
import { ReasonBars } from './ReasonBars';
import { ReportFilters } from './ReportFilters';
import type { Filters } from './useReportFilters';

interface RankingViewProps {
  filters: Filters;
  query: Query<Ranking>;
}

/** The looms and the reasons: side by side on a tablet, one at a time on a phone. */
export const RankingView = ({ filters, query }: RankingViewProps) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [part, setPart] = useState<'looms' | 'reasons'>('looms');
  const hasRepairs = usePlan()?.hasRepairs;
  const ranking = query.currentData;
  const reasons = ranking && (
    <View style={styles.cards}>
      <ReasonBars title={t('reports.byReason')} reasons={ranking.reasons} />
      {hasRepairs && <RepairCard query={filters.query} />}
    </View>
  );
  const showsLooms = isWide || part === 'looms';
  const renderWithoutRows = () => {
    if (!ranking) return <Fetched query={query}>{() => null}</Fetched>;
    if (!showsLooms) return reasons;
    return (
      <EmptyState
        icon="chart-box-outline"
        title={t('reports.empty')}
        message={t('reports.emptyHint')}
      />
    );
  };

  return (
    <View style={styles.across}>
      <View style={styles.half}>
        <GroupedList
          items={showsLooms ? (ranking?.looms ?? []) : []}
          keyOf={({ loomId }) => loomId}
          renderRow={(loom) => <RankedLoomRow loom={loom} range={filters.query} />}
          empty={renderWithoutRows()}
          onRefresh={query.refetch}
          header={
            <>
              <ReportFilters filters={filters} />
              <AgeNotice query={query} />
              {!isWide && (
                <Segments
                  label={t('analytics.title')}
                  options={[
                    { value: 'looms', label: t('analytics.worstFirst') },
                    {
                      value: 'reasons',
                      label: t(hasRepairs ? 'analytics.reasonsAndRepairs' : 'analytics.reasons'),
                    },
                  ]}
                  value={part}
                  onChange={setPart}
                />
              )}
            </>
          }
        />
      </View>
      {isWide && (
        <ScrollView style={styles.half} contentContainerStyle={styles.reasons}>
          {reasons}
        </ScrollView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  across: { flex: 1, flexDirection: 'row' },
  cards: { gap: spacing.md },
  half: { flex: 1 },
  reasons: { padding: spacing.lg },
});
