export function groupBy<T, K>(values: readonly T[], getKey: (value: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** The key type admits null so that an optional reference can be looked up directly. */
export function indexById<T extends { id: string }>(rows: readonly T[]): Map<string | null, T> {
  const rowsById = new Map<string | null, T>();
  for (const row of rows) rowsById.set(row.id, row);
  return rowsById;
}

export function findById<T extends { id: string }>(
  rows: readonly T[],
  id: string | null | undefined,
): T | undefined {
  return rows.find((row) => row.id === id);
}

export function updateById<T extends { id: string }>(
  rows: T[],
  id: string,
  changes: Partial<T>,
): T[] {
  return rows.map((row) => (row.id === id ? { ...row, ...changes } : row));
}

/** Returns a copy of `values` with `value` removed if it was present, and added otherwise. */
export function toggleMember<T>(values: ReadonlySet<T>, value: T): Set<T> {
  const result = new Set(values);
  if (result.has(value)) result.delete(value);
  else result.add(value);
  return result;
}

export function areArraysEqual<T>(
  left: T[],
  right: T[],
  isEqual: (left: T, right: T) => boolean = Object.is,
): boolean {
  return (
    left.length === right.length && left.every((value, index) => isEqual(value, right[index] as T))
  );
}
