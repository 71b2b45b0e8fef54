export const DECIMAL_KEY = '.';
export const BACKSPACE_KEY = 'backspace';

/** The text after one more key. It is always empty or something that `Number` can read. */
export const entryAfter = (entry: string, key: string, maxLength: number, isCode = false) => {
  if (key === BACKSPACE_KEY) return entry.slice(0, -1);
  if (entry.length >= maxLength) return entry;
  if (key === DECIMAL_KEY) return entry.includes(key) ? entry : `${entry || '0'}${key}`;
  return entry === '0' && !isCode ? key : entry + key;
};
