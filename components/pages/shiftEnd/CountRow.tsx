import { efficiencyPct } from '@weftwatch/domain/efficiency';

import { ListRow } from '@/components/common/ListRow';
import { Tag } from '@/components/common/Tag';
import { useLoomWords } from '@/components/pages/floor/useLoomWords';
import { describeAmount, describePrevious } from '@/components/pages/production/amounts';
import { tones } from '@/constants/theme';
import { NO_COUNT } from '@/services/floor/advanceTile';
import { formatPercent } from '@/utils/numbers';
import { joinFacts } from '@/utils/words';

import type { RoundRow } from './useCountRound';

interface CountRowProps {
  row: RoundRow;
  isActive: boolean;
  onPress: () => void;
}

/** A loom with the efficiency that its typed count implies, or else the one that it has. */
export const CountRow = ({ row, isActive, onPress }: CountRowProps) => {
  const { lastCounted } = useLoomWords();
  const { loom, unit, review, isSaved, totals = NO_COUNT } = row;
  const stored = totals.lastCountAt ? efficiencyPct(totals) : null;
  const percent = review ? review.percent : stored;
  const impliedTone = Number(percent) > 100 ? tones.error : tones.warning;
  const savedIcon = loom.isWaiting ? 'cloud-upload-outline' : 'check';

  return (
    <ListRow
      selected={isActive}
      icon={isSaved ? savedIcon : 'counter'}
      iconTone={isSaved ? tones.success : tones.neutral}
      title={loom.code}
      subtitle={
        unit === 'reading' && !(isSaved && totals.lastCountAt)
          ? describePrevious(loom)
          : joinFacts(
              totals.picks > 0 && describeAmount({ picks: totals.picks }),
              lastCounted(totals),
            )
      }
      right={
        percent !== null && (
          <Tag label={formatPercent(percent)} tone={review ? impliedTone : tones.neutral} />
        )
      }
      chevron={false}
      onPress={onPress}
    />
  );
};
