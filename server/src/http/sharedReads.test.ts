import { describe, expect, it, vi } from 'vitest';

import { sharedReads } from './sharedReads';

describe('shared reads', () => {
  it('give everyone who asked during one read the next one', async () => {
    let reads = 0;
    const read = sharedReads(async () => (reads += 1));

    expect(await Promise.all([read('mill'), read('mill'), read('mill')])).toEqual([1, 2, 2]);
  });

  it('never give one key the answer for another', async () => {
    const read = sharedReads(async (key) => key);

    expect(await Promise.all(['a', 'b', 'a', 'b'].map(read))).toEqual(['a', 'b', 'a', 'b']);
  });

  it('go on after a read has failed', async () => {
    const read = sharedReads(vi.fn().mockRejectedValueOnce('lost').mockResolvedValue('found'));

    expect(await Promise.allSettled([read('mill'), read('mill')])).toMatchObject([
      { reason: 'lost' },
      { value: 'found' },
    ]);
  });
});
