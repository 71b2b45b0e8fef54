import { sortBy } from 'es-toolkit';
import { expect, it } from 'vitest';
import { backendForFile } from '../../test/backendForFile';
import { aFullMill } from '../../test/fullMill';
import { findInBulk } from './findInBulk';
import { Assignment } from './models/Assignment';
import { Beam } from './models/Beam';
import { Loom } from './models/Loom';
import { anyOf } from './rows';

const backend = backendForFile();

it.each([Loom, Assignment, Beam])('gives the rows of $name that findAll does', async (model) => {
  await aFullMill(backend);

  const rows = await findInBulk(model, Object.keys(model.getAttributes()), {});

  expect(sortBy(rows, ['id'])).toEqual(await model.findAll({ order: ['id'], raw: true }));
});

it('gives no rows for an empty list of ids', async () => {
  await backend.aMill();

  expect(await findInBulk(Loom, ['id'], { where: { id: anyOf([]) } })).toEqual([]);
});
