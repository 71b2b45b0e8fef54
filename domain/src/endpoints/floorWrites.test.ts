import { expect, it } from 'vitest';

import { allRoutes, endpoints } from './all';
import { floorWriteRoutes } from './floorWrites';

it('lists every endpoint whose reply carries tiles as a write', () => {
  const withTiles = allRoutes.filter((route) => endpoints[route].output?.shape?.tiles);

  expect(Object.values(floorWriteRoutes).sort()).toEqual(withTiles.sort());
});
