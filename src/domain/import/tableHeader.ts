import { parse } from 'papaparse';

import { strings } from '../../locales/en';
import { UserFacingError } from '../UserFacingError';
import type { RawItem, SourceLine } from './types';

export type ColumnField = Exclude<keyof RawItem, 'hasExtraCells'>;
export type Column = { title: string; field: ColumnField | undefined };
export type TableHeader = SourceLine & { delimiter: string; columns: Column[] };

const DELIMITERS = ['\t', ';', ',', '|'];
const MAX_LINES_ABOVE_HEADER = 30;

const COLUMN_TITLE_PATTERNS: [ColumnField, RegExp][] = [
  ['name', /^(items?|name|item ?name)$/],
  ['room', /^(rooms?|room ?name)$/],
  ['quantity', /^(qty|quantity)$/],
  ['category', /^category$/],
  ['priority', /^priority$/],
  ['packed', /^(packed|done)$/],
  ['note', /^(notes?|comments?)$/],
];

export function findColumnField(title: string): ColumnField | undefined {
  const text = title
    .toLowerCase()
    .replace(/[\s_*"?.:]+/g, ' ')
    .trim();
  return COLUMN_TITLE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

function splitCells(text: string, delimiter: string): string[] {
  return parse<string[]>(text, { delimiter }).data[0] ?? [];
}

function getFields({ columns }: TableHeader): ColumnField[] {
  return columns.flatMap(({ field }) => field ?? []);
}

/** One known title is not enough in a line that reads as prose, such as "Items, various". */
function isPlausibleHeader(header: TableHeader): boolean {
  return (
    header.columns.length > 1 && (new Set(getFields(header)).size > 1 || !/[,;] /.test(header.text))
  );
}

/** Delimited data has the same cell count on every line. Prose has a space after a delimiter. */
function isDelimitedData(lines: SourceLine[], delimiter: string): boolean {
  const cellCounts = lines.map(({ text }) => {
    const cells = splitCells(text.trim(), delimiter);
    const isBulleted = delimiter === '\t' && /^(.{1,2}|\d+[.)]|\[.?\])$/.test(cells[0] ?? '');
    return isBulleted || cells.some((cell) => cell.startsWith(' ')) ? 1 : cells.length;
  });
  return lines.length > 1 && cellCounts.every((count) => count > 1 && count === cellCounts[0]);
}

function assertUniqueColumns({ columns }: TableHeader): void {
  const fields = columns.map(({ field }) => field);
  const duplicate = columns.find(({ field }, index) => field && fields.indexOf(field) < index);
  if (duplicate) throw new UserFacingError(strings.importErrors.duplicateColumn(duplicate.title));
}

/**
 * Finds the header row among the first lines. Returns null for text that is not a table, and throws
 * a `UserFacingError` for a table whose columns are ambiguous.
 */
export function findTableHeader(lines: SourceLine[]): TableHeader | null {
  const firstLines = lines.slice(0, MAX_LINES_ABOVE_HEADER + 1);
  const candidates = firstLines
    .flatMap(({ lineNumber, text }) =>
      DELIMITERS.map((delimiter) => ({
        lineNumber,
        text,
        delimiter,
        columns: splitCells(text, delimiter).map((title) => ({
          title: title.trim(),
          field: findColumnField(title),
        })),
      })),
    )
    .filter(isPlausibleHeader)
    .sort((left, right) => getFields(right).length - getFields(left).length);

  const header = candidates.find((candidate) => getFields(candidate).includes('name'));
  if (header) {
    assertUniqueColumns(header);
    return header;
  }
  const hasOtherTitles = candidates.some((candidate) => getFields(candidate).length > 1);
  if (hasOtherTitles || DELIMITERS.some((delimiter) => isDelimitedData(firstLines, delimiter))) {
    throw new UserFacingError(strings.importErrors.missingHeader);
  }
  return null;
}
