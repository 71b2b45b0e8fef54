import {
  type Attributes,
  cast,
  col,
  DataTypes,
  type FindOptions,
  fn,
  type Model,
  type ModelStatic,
  type ProjectionAlias,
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
    const { field = name, type } = model.getAttributes()[name];
    return { name, field: col(field), isInstant: type instanceof DataTypes.DATE };
  });
  const attributes = columns.map(({ name, field, isInstant }): ProjectionAlias => [
    fn('json_agg', isInstant ? cast(fn('to_ms', field), 'bigint') : field),
    name,
  ]);
  const [found] = await model.findAll({ ...options, attributes, raw: true });
  const lists = found as unknown as Record<Name, unknown[] | null>;

  // Rows that are copies of one object share its shape, which keeps them quick to fill and read.
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  const rows: Record<string, unknown>[] = [];
  for (const { name, isInstant } of columns) {
    lists[name]?.forEach((value, place) => {
      const row = (rows[place] ??= { ...blank });
      if (value !== null) row[name] = isInstant ? new Date(Number(value)) : value;
    });
  }
  return rows as Pick<Attributes<Row>, Name>[];
};
