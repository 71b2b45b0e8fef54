import type * as Api from '@weftwatch/domain/contracts/types';
import { PAGE_SIZE } from '@weftwatch/domain/limits';
import { Op, type FindOptions } from 'sequelize';

/** Lists are read in falling order of a number, then of id. */
export interface Position {
  value: number;
  id: string;
}

const TOP: Position = { value: 99_999_999_999_999, id: 'ffffffff-ffff-ffff-ffff-ffffffffffff' };

/** One row more than a page shows whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

export const readCursor = (cursor: string | undefined): Position => {
  const [value, id] = cursor?.split('_') ?? [];
  return id ? { value: Number(value), id } : TOP;
};

/** Model options for one page of a list that is read by a time, newest first. */
export const pageByTime = (attribute: string, where: object, after: Position): FindOptions => {
  const time = new Date(after.value);
  return {
    where: {
      ...where,
      [attribute]: { [Op.lte]: time },
      [Op.or]: [{ [attribute]: { [Op.lt]: time } }, { id: { [Op.lt]: after.id } }],
    },
    order: [
      [attribute, 'DESC'],
      ['id', 'DESC'],
    ],
    limit: PAGE_LIMIT,
  };
};

export const toPage = <Item extends { id: string }>(
  rows: Item[],
  valueOf: (row: Item) => number,
): Api.Page<Item> => {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: last ? `${valueOf(last)}_${last.id}` : null };
};
