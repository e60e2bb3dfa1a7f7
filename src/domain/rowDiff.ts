export type RowDiff<T> = { removed: T[]; added: T[] };

/** Compares rows by identity. An edited row appears in both lists, as its old and new version. */
export function diffRows<T>(before: T[], after: T[]): RowDiff<T> {
  if (before === after) return { removed: [], added: [] };
  // Most edits move no row. Excluding rows with an unchanged index keeps the sets small.
  const oldRows = new Set(before.filter((row, index) => row !== after[index]));
  const newRows = new Set(after.filter((row, index) => row !== before[index]));
  return {
    removed: [...oldRows].filter((row) => !newRows.has(row)),
    added: [...newRows].filter((row) => !oldRows.has(row)),
  };
}
