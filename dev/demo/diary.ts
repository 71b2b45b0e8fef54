import type { Database } from '../../server/src/db/database';
import { sql } from '../../server/src/db/sql/query';

/** What the demo must remember between starts, so that it can go on from wherever it was cut off. */
export interface Diary {
  firstStartAt: number;
  /** Its records are complete up to here. */
  livedUntil: number;
  /** Known once the mill is fully set up. */
  ready?: { factoryId: string; gateways: { id: string; name: string; credential: string }[] };
}

/** The stored diary, which on a first start is `blank`. */
export const openDiary = async (db: Database, blank: Diary) => {
  await sql({ db }, 'CREATE TABLE IF NOT EXISTS demo_diary (diary jsonb NOT NULL)');
  const [stored] = await sql<{ diary: Diary }>({ db }, 'SELECT diary FROM demo_diary');
  if (stored) return stored.diary;

  await sql({ db }, 'INSERT INTO demo_diary VALUES ($diary)', { diary: JSON.stringify(blank) });
  return blank;
};

export const noteInDiary = (db: Database, change: Partial<Diary>) =>
  sql({ db }, 'UPDATE demo_diary SET diary = diary || $change', { change: JSON.stringify(change) });
