import type { GatewayLoom } from '@weftwatch/domain/contracts/gateways';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { StatusTag } from '@/components/common/StatusTag';
import { tones } from '@/constants/theme';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { NO_FIGURE } from '@/utils/numbers';
import { joinFacts } from '@/utils/words';

interface GatewayLoomRowProps {
  loom: GatewayLoom;
}

/** The last that a gateway said about a loom, and what of it is not believed. */
export const GatewayLoomRow = ({ loom }: GatewayLoomRowProps) => {
  const { t } = useTranslation();
  const { whenOf } = useFactoryTime();
  const { readingAt, status, counter, problem, counterBreak } = loom;
  const values = { believed: loom.believed, from: counterBreak?.from, to: counterBreak?.to };
  const reading = readingAt
    ? joinFacts(t('gateways.counter', { value: counter ?? NO_FIGURE }), whenOf(readingAt))
    : t('gateways.noReading');

  return (
    <ListRow
      icon={problem ? 'alert-outline' : 'check'}
      iconTone={problem ? tones.error : tones[readingAt ? 'success' : 'neutral']}
      title={loom.code}
      subtitle={reading}
      warning={problem && t(`gateways.loomProblem.${problem}`, values)}
      right={status && <StatusTag status={status} />}
    />
  );
};
