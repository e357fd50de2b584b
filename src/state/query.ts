import { type Atom, atom, type Getter } from 'jotai';

import type { Database } from '../database/database';
import { databaseAtom } from './store';

/** One counter per table. A write increments it, which re-runs the queries of that table. */
const REVISION_ATOMS = {
  analyses: atom(0),
  events: atom(0),
  journalDrafts: atom(0),
  journalEntries: atom(0),
  profile: atom(0),
  settings: atom(0),
};

type TableName = keyof typeof REVISION_ATOMS;

/** Creates an atom that runs query, and runs it again after each refresh of table. */
export function createQueryAtom<Result>(
  table: TableName,
  query: (database: Database, get: Getter) => Result,
): Atom<Result> {
  return atom((get) => {
    get(REVISION_ATOMS[table]);
    return query(get(databaseAtom), get);
  });
}

export const refreshTableAtom = atom(null, (_get, set, table: TableName) => {
  set(REVISION_ATOMS[table], (revision) => revision + 1);
});

export const refreshAllTablesAtom = atom(null, (_get, set) => {
  for (const revisionAtom of Object.values(REVISION_ATOMS)) {
    set(revisionAtom, (revision) => revision + 1);
  }
});
