import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { at } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { aGatewayLoom } from '../../../test/readings';
import { readingStoreOf } from './readingStore';

const backend = backendForFile();

it('uses every reading of a gateway that posts without waiting for the answers', async () => {
  const { manager, gateway } = await aGatewayLoom(backend);
  const store = readingStoreOf(backend.services, manager.factoryId);
  const post = (minute) =>
    store({
      gatewayId: gateway.id,
      receivedAt: Date.parse(at('07:00')),
      readings: [
        {
          index: 0,
          loom: 'L01',
          status: 'running',
          counter: minute * 500,
          at: Date.parse(at(`06:${minute}`)),
        },
      ],
    });

  const answers = await Promise.all(range(10, 30).map(post));

  expect(answers.flatMap(({ usedIndexes }) => usedIndexes)).toHaveLength(20);
});
