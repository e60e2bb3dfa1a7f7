import type { SqlConnection } from './connection';
import type { Table } from './tables';
import { diffRows } from '../domain/rowDiff';

export async function readRows<Row>(connection: SqlConnection, table: Table<Row>): Promise<Row[]> {
  const fields = Object.entries(table.columns).map(([column, type]) =>
    type === 'boolean'
      ? `'${column}', json(iif(${column}, 'true', 'false'))`
      : `'${column}', ${column}`,
  );
  // One JSON value crosses the native boundary instead of one value per cell.
  const [result] = await connection.getAllAsync<{ json: string }>(
    `SELECT json_group_array(json_object(${fields.join(', ')})) AS json
     FROM (SELECT * FROM ${table.name} ORDER BY ${table.orderBy})`,
  );
  if (!result) throw new Error(`The aggregate query on table "${table.name}" returned no row`);
  return JSON.parse(result.json) as Row[];
}

async function insertRows<Row>(
  connection: SqlConnection,
  table: Table<Row>,
  rows: Row[],
): Promise<void> {
  const { name, columns, derivedColumns = {} } = table;
  const fields = Object.keys(columns) as (keyof Row & string)[];
  const columnNames = [...fields, ...Object.keys(derivedColumns)];
  const tuples = rows.map((row) => [
    ...fields.map((field) => row[field]),
    ...Object.values(derivedColumns).map((deriveValue) => deriveValue(row)),
  ]);
  await connection.runAsync(
    `INSERT INTO ${name} (${columnNames.join(', ')})
     SELECT ${columnNames.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`,
    [JSON.stringify(tuples)],
  );
}

/**
 * Writes the difference between `before` and `after` in at most two statements.
 *
 * An edited row is deleted and inserted again, so rows can exchange UNIQUE values. Foreign keys are
 * deferred, and SQLite checks them at COMMIT.
 */
export async function writeRows<Row extends { id: string }>(
  connection: SqlConnection,
  table: Table<Row>,
  before: Row[] = [],
  after: Row[] = [],
): Promise<void> {
  const { removed, added } = diffRows(before, after);
  if (removed.length > 0) {
    await connection.runAsync(
      `DELETE FROM ${table.name} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(removed.map((row) => row.id))],
    );
  }
  if (added.length > 0) await insertRows(connection, table, added);
}
