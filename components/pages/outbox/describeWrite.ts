import { describeAmount } from '@/components/pages/production/countWords';
import { i18n, localName } from '@/locales';
import type { QueuedWrite } from '@/services/outbox/writes';
import type { AppState } from '@/services/redux/store';
import { joinFacts } from '@/utils/words';

/** "L01 · Count · 500 picks". */
export const describeWrite = ({ snapshot }: AppState, { kind, loomId, body }: QueuedWrite) => {
  const reason =
    'reasonId' in body && snapshot.plan?.stopReasons.find(({ id }) => id === body.reasonId);
  return joinFacts(
    loomId && snapshot.tiles[loomId]?.code,
    kind === 'status' ? i18n.t(`common.status.${body.status}`) : i18n.t(`outbox.kind.${kind}`),
    kind === 'count' && describeAmount(body),
    'styleId' in body && snapshot.plan?.styles.find(({ id }) => id === body.styleId)?.name,
    reason && localName(reason.label),
  );
};
