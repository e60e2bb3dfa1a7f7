import type { SqlConnection } from './connection';
import type { Table } from './tables';

type TableSet<Rows> = { [Name in keyof Rows]: Table<Rows[Name]> };
type RowSet<Rows> = { [Name in keyof Rows]: Rows[Name][] };

/** Returns a subquery whose value is the table's rows as a JSON array. */
function buildRowsQuery<Row>({ name, columns, orderBy }: Table<Row>): string {
  const fields = Object.entries(columns).map(([column, type]) =>
    type === 'boolean'
      ? `'${column}', json(iif(${column}, 'true', 'false'))`
      : `'${column}', ${column}`,
  );
  return `(SELECT json_group_array(json_object(${fields.join(', ')}))
           FROM (SELECT * FROM ${name} ORDER BY ${orderBy}))`;
}

/** Reads all rows of `tables` in one query, with one value per table instead of one per cell. */
export async function readTables<Rows>(
  connection: SqlConnection,
  tables: TableSet<Rows>,
): Promise<RowSet<Rows>> {
  const names = Object.keys(tables) as (keyof Rows & string)[];
  const subqueries = names.map((name) => `${buildRowsQuery(tables[name])} AS ${name}`);
  const [result] = await connection.getAllAsync<Record<keyof Rows, string>>(
    `SELECT ${subqueries.join(', ')}`,
  );
  if (!result) throw new Error(`The query on tables ${names.join(', ')} returned no row`);
  return Object.fromEntries(names.map((name) => [name, JSON.parse(result[name])])) as RowSet<Rows>;
}
