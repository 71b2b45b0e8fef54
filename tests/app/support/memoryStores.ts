/** A phone's disk. It outlives the app, and can be made to fail. */
export const memoryStorage = () => {
  const values = new Map();
  const refused = new Set();
  const isRefused = ([key]) => [...refused].some((prefix) => key.startsWith(prefix));
  const storage = {
    values,
    isFull: false,
    /** Fails only the saves under a prefix. Returns how to mend it. */
    refuseKeys: (prefix) => {
      refused.add(prefix);
      return () => refused.delete(prefix);
    },
    getItem: async (key) => values.get(key) ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (pairs) => {
      if (storage.isFull || pairs.some(isRefused)) throw new Error('database or disk is full');
      for (const [key, value] of pairs) values.set(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return storage;
};

export const memorySecrets = () => {
  const { getItem, setItem, removeItem } = memoryStorage();
  return { getItemAsync: getItem, setItemAsync: setItem, deleteItemAsync: removeItem };
};
