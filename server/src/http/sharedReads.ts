/**
 * Runs one read at a time for each key. Those who ask while one is under way all share the next,
 * so nobody gets an answer that was begun before they asked.
 */
export const sharedReads = <Result>(read: (key: string) => Promise<Result>) => {
  const underWay = new Map<string, Promise<Result>>();
  const next = new Map<string, Promise<Result>>();

  const begin = (key: string) => {
    next.delete(key);
    const reading = read(key).finally(() => underWay.delete(key));
    underWay.set(key, reading);
    return reading;
  };

  const beginWhenFree = (key: string) => {
    const current = underWay.get(key);
    if (!current) return begin(key);
    const queued = Promise.allSettled([current]).then(() => begin(key));
    next.set(key, queued);
    return queued;
  };

  return (key: string) => next.get(key) ?? beginWhenFree(key);
};
