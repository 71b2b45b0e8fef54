import { describeAmount } from '@/components/pages/production/amounts';
import { i18n } from '@/locales';
import type { QueuedWrite } from '@/services/outbox/writes';
import type { AppState } from '@/services/redux/store';
import { joinFacts } from '@/utils/words';

/** "L01 · Count · 500 picks". */
export const describeWrite = ({ snapshot }: AppState, { kind, loomId, body }: QueuedWrite) => {
  const reasonId = 'reasonId' in body ? body.reasonId : null;
  return joinFacts(
    loomId && snapshot.tiles[loomId]?.code,
    kind === 'status' ? i18n.t(`common.status.${body.status}`) : i18n.t(`outbox.kind.${kind}`),
    kind === 'count' && describeAmount(body),
    'styleId' in body && snapshot.plan?.styles.find(({ id }) => id === body.styleId)?.name,
    snapshot.plan?.stopReasons.find(({ id }) => id === reasonId)?.label,
  );
};
