/** Two names are the same if they differ only in letter case, spacing or how a letter is composed. */
export const nameKey = (name: string) => name.normalize('NFKC').toLowerCase().replace(/\s/g, '');
