import { groupBy } from 'es-toolkit';

/** Turns the rows of several looms into a look-up of one loom's rows. */
export const byLoom = <Row extends { loomId: string }>(rows: Row[]) => {
  const groups = groupBy(rows, (row) => row.loomId);
  return (loomId: string) => groups[loomId] ?? [];
};

export const idsOf = <Id>(records: readonly { id: Id }[]) => records.map(({ id }) => id);
