import {
  type Attributes,
  DataTypes,
  type FindOptions,
  literal,
  type Model,
  type ModelStatic,
} from 'sequelize';

/**
 * Gives what `findAll` with `raw` would, in no order. It is for reads that grow with the floor:
 * each attribute comes as one JSON list, which Node reads several times faster than rows.
 */
export const findInBulk = async <Row extends Model, Name extends keyof Attributes<Row> & string>(
  model: ModelStatic<Row>,
  names: readonly Name[],
  options: Pick<FindOptions<Attributes<Row>>, 'where' | 'transaction'>,
) => {
  const columns = names.map((name) => {
    const { field, type } = model.getAttributes()[name];
    const isInstant = type instanceof DataTypes.DATE;
    return { name, isInstant, value: isInstant ? `to_ms("${field}")::bigint` : `"${field}"` };
  });
  const everyList = `json_build_array(${columns.map(({ value }) => `json_agg(${value})`).join()})`;
  const [found] = await model.findAll({
    ...options,
    attributes: [[literal(everyList), 'lists']],
    raw: true,
  });
  const { lists } = found as unknown as { lists: (unknown[] | null)[] };

  // Rows that are copies of one object share its shape, which keeps them quick to fill and read.
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  const rows: Record<string, unknown>[] = [];
  for (const [index, { name, isInstant }] of columns.entries()) {
    lists[index]?.forEach((value, place) => {
      const row = (rows[place] ??= { ...blank });
      if (value !== null) row[name] = isInstant ? new Date(Number(value)) : value;
    });
  }
  return rows as Pick<Attributes<Row>, Name>[];
};
