import type { SqlConnection } from './connection';
import type { Table } from './tables';
import { indexById } from '../domain/collections';
import { diffRows } from '../domain/rowDiff';

type Identified = { id: string };
type RowEdit<Row> = { oldRow: Row; newRow: Row };

// Each statement receives all of its rows as one JSON parameter.

function getFields<Row>(table: Table<Row>): (keyof Row & string)[] {
  return Object.keys(table.columns) as (keyof Row & string)[];
}

async function deleteRows<Row extends Identified>(
  connection: SqlConnection,
  table: Table<Row>,
  rows: Row[],
): Promise<void> {
  if (rows.length === 0) return;
  await connection.runAsync(
    `DELETE FROM ${table.name} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rows.map((row) => row.id))],
  );
}

/** Sets only the columns that differ, so that SQLite leaves the other indexes alone. */
async function updateRows<Row extends Identified>(
  connection: SqlConnection,
  table: Table<Row>,
  edits: RowEdit<Row>[],
): Promise<void> {
  const fields = getFields(table).filter((field) =>
    edits.some(({ oldRow, newRow }) => oldRow[field] !== newRow[field]),
  );
  if (fields.length === 0) return;
  const assignments = fields.map((field, index) => `${field} = value ->> ${index + 1}`);
  const tuples = edits.map(({ newRow }) => [newRow.id, ...fields.map((field) => newRow[field])]);
  await connection.runAsync(
    `UPDATE ${table.name} SET ${assignments.join(', ')}
     FROM json_each(?) WHERE ${table.name}.id = value ->> 0`,
    [JSON.stringify(tuples)],
  );
}

async function insertRows<Row>(
  connection: SqlConnection,
  table: Table<Row>,
  rows: Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const { name, derivedColumns = {} } = table;
  const fields = getFields(table);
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
 * Writes the difference between `before` and `after` in at most three statements.
 *
 * A row whose unique fields change is deleted and inserted again, so rows can exchange those values.
 * Foreign keys are deferred, and SQLite checks them at COMMIT.
 */
export async function writeRows<Row extends Identified>(
  connection: SqlConnection,
  table: Table<Row>,
  before: Row[] = [],
  after: Row[] = [],
): Promise<void> {
  const { removed, added } = diffRows(before, after);
  const oldRowsById = indexById(removed);
  const edits = added.flatMap((newRow) => {
    const oldRow = oldRowsById.get(newRow.id);
    const canUpdate =
      oldRow && table.uniqueFields.every((field) => oldRow[field] === newRow[field]);
    return canUpdate ? [{ oldRow, newRow }] : [];
  });
  const updatedIds = new Set(edits.map(({ newRow }) => newRow.id));
  const isNotUpdated = (row: Row): boolean => !updatedIds.has(row.id);

  await deleteRows(connection, table, removed.filter(isNotUpdated));
  await updateRows(connection, table, edits);
  await insertRows(connection, table, added.filter(isNotUpdated));
}
