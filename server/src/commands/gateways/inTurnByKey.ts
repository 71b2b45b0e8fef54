/** Returns a function that starts some work once all earlier work with any of its keys has ended. */
export const inTurnByKey = () => {
  const latest = new Map<string, Promise<unknown>>();

  return async <Result>(keys: string[], work: () => Promise<Result>) => {
    const earlier = new Set(keys.flatMap((key) => latest.get(key) ?? []));
    const turn = Promise.allSettled(earlier).then(work);
    for (const key of keys) latest.set(key, turn);
    try {
      return await turn;
    } finally {
      for (const key of keys) if (latest.get(key) === turn) latest.delete(key);
    }
  };
};
