/** Turns the rows of several looms into a look-up of one loom's rows. */
export const byLoom = <Row extends { loomId: string }>(rows: Row[]) => {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.loomId);
    if (group) group.push(row);
    else groups.set(row.loomId, [row]);
  }
  return (loomId: string) => groups.get(loomId) ?? [];
};

export const idsOf = <Id>(records: readonly { id: Id }[]) => records.map(({ id }) => id);
