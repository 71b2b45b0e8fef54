import { OPEN, type Span } from '@weftwatch/domain/spans';
import { fn, Op } from 'sequelize';

export const idsOf = <Id>(records: readonly { id: Id }[]) => records.map(({ id }) => id);

export const groupByLoom = <Row extends { loomId: string }>(rows: readonly Row[]) => {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.loomId);
    if (group) group.push(row);
    else groups.set(row.loomId, [row]);
  }
  return groups;
};

/** A stored stretch of time in the form that the calculations take. */
export const spanOf = ({ startAt, endAt }: { startAt: Date; endAt: Date | null }): Span => ({
  startAt: startAt.getTime(),
  endAt: endAt?.getTime() ?? OPEN,
});

/** The condition for rows whose time meets a span. */
export const overlapping = ({ startAt, endAt }: Span) => ({
  endAt: { [Op.gt]: new Date(startAt) },
  startAt: { [Op.lt]: new Date(endAt) },
});

/** The condition for any of some ids. Given the list itself, Sequelize escapes each one slowly. */
export const anyOf = (ids: readonly (string | number)[]) => ({
  [Op.eq]: fn('ANY', `{${ids.join()}}`),
});

/** An association that the query included. Sequelize's types cannot tell that it did. */
export const included = <Row>(association: Row | undefined) => {
  if (association === undefined) throw new Error('The query did not include this association');
  return association;
};
