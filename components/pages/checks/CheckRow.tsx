import { useNavigation } from '@react-navigation/native';
import type { Check } from '@weftwatch/domain/contracts/checks';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Tag } from '@/components/common/Tag';
import { statusTones, tones } from '@/constants/theme';
import { isCountFor } from '@/services/floor/predictCounts';
import { selectQueue } from '@/services/floor/selectors';
import { useAppSelector } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

import { useCheckWords } from './useCheckWords';

const icons: Record<Check['kind'], IconName> = {
  missing_count: 'counter',
  early_count: 'clock-alert-outline',
  over_capacity: 'arrow-collapse-up',
  picks_while_stopped: 'pause-circle-outline',
  covers_other_operator: 'account-switch-outline',
  unknown_end: 'timer-alert-outline',
  density: 'texture',
  style: 'texture',
  counter: 'counter',
  gateway: 'router-wireless-off',
};

interface CheckRowProps {
  check: Check;
  onPress: () => void;
}

export const CheckRow = ({ check, onPress }: CheckRowProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const words = useCheckWords();
  // Its count must not be entered again, but the figure stays doubtful until the server has it.
  const isQueued = useAppSelector((state) =>
    Object.values(selectQueue(state))
      .flat()
      .some((write) => isCountFor(write, check.loomId, check.run)),
  );

  return (
    <ListRow
      icon={icons[check.kind]}
      iconTone={tones.warning}
      title={joinFacts(check.name, t(`checks.kind.${check.kind}`))}
      subtitle={words.when(check)}
      right={isQueued && <Tag label={t('outbox.title')} tone={statusTones.offline} />}
      onPress={isQueued ? () => navigate('NotSent') : onPress}
    />
  );
};
