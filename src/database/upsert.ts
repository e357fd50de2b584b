import { getTableColumns, type InferSelectModel, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type {
  SQLiteColumn,
  SQLiteInsertValue,
  SQLiteTable,
  SQLiteUpdateSetSource,
} from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

/**
 * Inserts each of rows, or replaces the row with the same keyColumn. One prepared statement serves
 * all rows, so drizzle builds the SQL only once.
 */
export function upsertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  keyColumn: SQLiteColumn,
  rows: InferSelectModel<Table>[],
): void {
  const fields = Object.keys(getTableColumns(table));
  const placeholders = Object.fromEntries(fields.map((field) => [field, sql.placeholder(field)]));
  const replacements = Object.fromEntries(
    fields.map((field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
  );
  const statement = database
    .insert(table)
    .values(placeholders as SQLiteInsertValue<Table>)
    .onConflictDoUpdate({ target: keyColumn, set: replacements as SQLiteUpdateSetSource<Table> })
    .prepare();
  for (const row of rows) {
    statement.run(row);
  }
}
