import { useNavigation } from '@react-navigation/native';
import type { RankedLoom, ReportQuery } from '@weftwatch/domain/contracts/reports';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import { tones } from '@/constants/theme';
import { formatPercent } from '@/utils/numbers';
import { describeMetres, describeMinutes, inHours, joinFacts } from '@/utils/words';

import { describeStopRate, reasonName } from './reportWords';

interface RankedLoomRowProps {
  loom: RankedLoom;
  range: ReportQuery;
}

export const RankedLoomRow = ({ loom, range }: RankedLoomRowProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { loomId, topReason, bottleneck, missingCounts } = loom;
  const lines = [
    joinFacts(
      t('analytics.lost', { amount: describeMetres(loom.lostMetres) }),
      loom.styles.join(', '),
    ),
    topReason &&
      joinFacts(
        reasonName(topReason),
        inHours(topReason.minutes) ?? describeMinutes(topReason.minutes),
      ),
    describeStopRate(loom),
    missingCounts > 0 && t('analytics.missingCounts', { count: missingCounts }),
  ];

  return (
    <ListRow
      title={joinFacts(loom.code, loom.hall)}
      subtitle={compact(lines).join('\n')}
      right={
        <View>
          <Text variant="bodyStrong" align="right" tone={bottleneck ? 'warning' : 'default'}>
            {formatPercent(loom.efficiencyPct)}
          </Text>
          {bottleneck && <Tag label={t('analytics.bottleneck')} tone={tones.warning} />}
        </View>
      }
      onPress={() => navigate('LoomDetail', { loomId, range })}
    />
  );
};
