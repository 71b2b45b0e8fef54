import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pair } from '@/components/common/Pair';
import { StatusCard } from '@/components/pages/floor/StatusCard';
import { StatusLine } from '@/components/pages/floor/StatusLine';
import { useLoomWords } from '@/components/pages/floor/useLoomWords';
import { WaitingTag } from '@/components/pages/outbox/WaitingTag';
import { spacing } from '@/constants/theme';
import { useOperatorName, useStyleName } from '@/services/floor/hooks';
import type { LoomView } from '@/services/floor/selectors';
import { joinFacts } from '@/utils/words';

import { describeDensity } from '../looms/density';

interface LoomStatusCardProps {
  loom: LoomView;
  /** From the server. An operator's plan names nobody else. */
  operatorName?: string;
}

export const LoomStatusCard = ({ loom, operatorName }: LoomStatusCardProps) => {
  const { t } = useTranslation();
  const words = useLoomWords();
  const reason = words.reason(loom);
  const style = useStyleName()(loom.styleId);
  const plannedName = useOperatorName(loom.id);

  return (
    <View>
      <StatusCard loom={loom}>
        <View style={styles.facts}>
          <StatusLine large loom={loom} />
          {reason && <Pair label={t('stoppages.reason')} value={reason} />}
          <Pair
            label={t('users.role.operator')}
            value={plannedName ?? operatorName ?? t('assignments.noOperator')}
          />
          {style && (
            <Pair
              label={t('beams.style')}
              value={joinFacts(style, describeDensity(loom.picksPerMetre))}
            />
          )}
          <Pair label={t('loom.speed')} value={words.speed(loom)} />
          <Pair
            label={t('loom.counting')}
            value={loom.gatewayId ? t('loom.byGateway') : words.lastCounted(loom)}
          />
          {loom.isWaiting && <WaitingTag />}
        </View>
      </StatusCard>
    </View>
  );
};

const styles = StyleSheet.create({
  facts: { gap: spacing.sm, padding: spacing.lg, paddingLeft: spacing.md },
});
