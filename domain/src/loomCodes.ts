/** Codes ignore case and outer spaces. */
export const codeKey = (code: string) => code.trim().toLowerCase();

// With its numbers padded, plain text order is the natural one, on the phone as on the server.
const naturalKey = (code: string) =>
  codeKey(code).replace(/\d+/g, (digits) => digits.padStart(12, '0')) + ` ${code}`;

/** Sorts as people count: L2 before L10. */
export const sortByCode = <T extends { code: string }>(looms: readonly T[]) =>
  looms
    .map((loom) => ({ loom, key: naturalKey(loom.code) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ loom }) => loom);
