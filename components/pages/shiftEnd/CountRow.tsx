import { efficiencyPct } from '@weftwatch/domain/efficiency';

import { ListRow } from '@/components/common/ListRow';
import { Tag } from '@/components/common/Tag';
import { describeAmount, describePrevious } from '@/components/pages/production/countWords';
import { useCountHint } from '@/components/pages/production/useCountHint';
import { tones } from '@/constants/theme';
import { describeError } from '@/services/api/describeError';
import { formatPercent } from '@/utils/numbers';
import { joinFacts } from '@/utils/words';

import { useLoomWords } from '../floor/useLoomWords';
import type { RoundRow } from './useCountRound';

interface CountRowProps {
  row: RoundRow;
  isActive: boolean;
  onPress: () => void;
}

/** A loom with the efficiency that its typed count implies, or else the one that it has. */
export const CountRow = ({ row, isActive, onPress }: CountRowProps) => {
  const { lastCounted } = useLoomWords();
  const hintFor = useCountHint();
  const { loom, unit, review, isClosed, isDone, basis, refused } = row;
  if (refused) {
    return (
      <ListRow
        icon="alert-circle-outline"
        iconTone={tones.error}
        title={loom.code}
        subtitle={describeError(refused.refusal)}
        onPress={onPress}
      />
    );
  }

  const stored = basis.lastCountAt ? efficiencyPct(basis) : null;
  const percent = review ? review.percent : stored;
  const impliedTone = percent !== null && percent > 100 ? tones.error : tones.info;
  const doneIcon = loom.isWaiting ? 'cloud-upload-outline' : 'check';

  return (
    <ListRow
      selected={isActive}
      icon={isDone ? doneIcon : 'counter'}
      iconTone={isClosed ? tones.success : tones.neutral}
      title={loom.code}
      subtitle={
        unit === 'reading' && !(isDone && basis.lastCountAt)
          ? describePrevious(basis)
          : joinFacts(
              basis.picks > 0 && describeAmount({ picks: basis.picks }),
              (isActive && hintFor(loom, basis, unit)) || lastCounted(basis),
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
