import type { Crew } from '@weftwatch/domain/contracts/crew';
import type { Language, Member } from '@weftwatch/domain/contracts/members';

import type { KeyValueStore } from './stores';

export interface CountDraft {
  runEndAt: number;
  unit: 'picks' | 'metres';
  /** By loom. */
  entries: Record<string, { typed: Record<string, string>; seenPicks: number }>;
}

export interface SavedSession {
  id: string;
  member: Member | null;
  /** It ends once its waiting writes are sent. */
  isLeaving: boolean;
}

interface SavedValues {
  account: { member: Member | null };
  keptSessions: SavedSession[];
  /** On a shared device. */
  crew: Crew;
  /** The server's clock less the phone's, in milliseconds. */
  clockOffset: number;
  language: Language;
  /** By member and run. */
  countRounds: Record<string, CountDraft>;
}

export const readValue = async <Key extends keyof SavedValues>(store: KeyValueStore, key: Key) =>
  JSON.parse((await store.getItem(key)) ?? 'null') as SavedValues[Key] | null;

export const saveValue = <Key extends keyof SavedValues>(
  store: KeyValueStore,
  key: Key,
  value: SavedValues[Key],
) => store.setItem(key, JSON.stringify(value));

/** For what the app can do without. A full disk must not stop it from showing the floor. */
export const warnNotSaved = (error: unknown) => console.warn('Could not save on this phone', error);
