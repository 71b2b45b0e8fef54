import type { ClothFigures } from '@weftwatch/domain/contracts/reports';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { Pair } from '@/components/common/Pair';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { formatPercent, formatTenths, formatWhole } from '@/utils/numbers';
import { describeMetres, joinFacts } from '@/utils/words';

import { describeStopRate, reasonName } from '../reports/reportWords';

const REASONS_SHOWN = 5;

interface ClothRowProps {
  figures: ClothFigures;
}

/** A style's or a warp lot's figures. Stops are per 100,000 picks, so that any two can be compared. */
export const ClothRow = ({ figures }: ClothRowProps) => {
  const { t } = useTranslation();

  return (
    <View>
      <ListRow
        title={figures.name}
        subtitle={joinFacts(
          t('units.looms', { count: figures.looms }),
          describeMetres(figures.metres),
        )}
        right={<Text variant="bodyStrong">{formatPercent(figures.efficiencyPct)}</Text>}
      />
      {figures.stopsPer100kPicks !== null && (
        <View style={styles.reasons}>
          <Text variant="smallStrong">{describeStopRate(figures)}</Text>
          {figures.reasons.slice(0, REASONS_SHOWN).map((reason) => (
            <Pair
              key={reason.reasonId}
              label={`${reasonName(reason)} (${formatWhole(reason.count)})`}
              value={formatTenths(reason.per100kPicks ?? 0)}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  reasons: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
