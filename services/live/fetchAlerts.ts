import type { Alert } from '@weftwatch/domain/contracts/alerts';
import type { Page } from '@weftwatch/domain/contracts/fields';
import { uniqBy } from 'es-toolkit';

import type { Send } from '../api/http';
import { requestTo } from '../api/requestTo';

/** The active alerts, as many pages of them as the list has shown, so that it keeps its place. */
export const fetchAlerts = async (send: Send, pages: number): Promise<Page<Alert>> => {
  const fetchPage = (cursor?: string) =>
    send(requestTo('GET /alerts', { groups: 'whole', cursor }));
  let all = await fetchPage();
  for (let fetched = 1; fetched < pages && all.nextCursor; fetched += 1) {
    const { items, nextCursor } = await fetchPage(all.nextCursor);
    all = { items: uniqBy([...all.items, ...items], ({ id }) => id), nextCursor };
  }
  return all;
};
