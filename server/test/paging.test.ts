import { describe, expect, it } from 'vitest';

import { at, ok } from './backend';
import { backendForFile } from './backendForFile';

const backend = backendForFile();

describe('a list of 60', () => {
  const readAll = async (person, path) => {
    const items = [];
    for (let query = ''; query !== null;) {
      const page = await ok(person.get(path + query));
      items.push(...page.items);
      query = page.nextCursor && `&cursor=${page.nextCursor}`;
    }
    return items;
  };
  const falling = Array.from({ length: 60 }, (_, index) => 60 - index);

  /** All stop at 06:10. */
  const stoppedLooms = async (status) => {
    const { manager, addLooms, addGateway } = await backend.aMill();
    const { send } = await addGateway(await addLooms(60));
    const report = (more) =>
      ok(send(falling.map((number) => ({ loom: `M${number}`, counter: 0, ...more(number) }))));
    await report(() => ({ status: 'running', at: at('06:00') }));
    await report(() => ({ status, at: at('06:10') }));
    if (status === 'breakdown') await report(() => ({ status, at: at('07:00') }));
    await backend.runRules();
    return { manager, report };
  };

  it.each(['/alerts?', '/stoppages?', '/stoppages?unassigned'])(
    'records of one instant comes from %s in pages, each once',
    async (path) => {
      const { manager } = await stoppedLooms('breakdown');

      const codes = (await readAll(manager, path)).map(({ loomCode }) => loomCode);

      expect(codes.sort()).toEqual(falling.map((number) => `M${number}`).sort());
    },
  );

  it('stoppages that need a reason comes longest first', async () => {
    const { manager, report } = await stoppedLooms('stopped');
    await report((number) => ({ status: 'running', at: Date.parse(at('06:10')) + number * 1001 }));

    const stoppages = await readAll(manager, '/stoppages?unassigned');

    expect(stoppages.map(({ loomCode }) => loomCode)).toEqual(falling.map((n) => `M${n}`));
  });

  it('counts comes with the last to arrive first', async () => {
    const { manager, loom } = await backend.aMill();
    for (const picks of falling.toReversed()) await ok(manager.count(loom, picks));

    const entries = await readAll(manager, `/production?loomId=${loom.id}`);

    expect(entries.map(({ picks }) => picks)).toEqual(falling);
  });
});
