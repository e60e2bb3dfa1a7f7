import { parse } from 'papaparse';

import { strings } from '../../locales/en';
import { UserFacingError } from '../UserFacingError';
import { isOnlyMarkup } from './cellValues';
import { findColumnField, type Column, type TableHeader } from './tableHeader';
import type { LineContent, ParsedLine, RawItem } from './types';

const TOTAL_CELL = /^(sub|grand )?totals?:?$/i;

/** The value of an unrecognised column goes into the note, so that it is not lost. */
function readItem(cells: string[], columns: Column[]): RawItem {
  const item: RawItem = { name: '' };
  const extraNotes: string[] = [];
  for (const [index, cell] of cells.entries()) {
    const column = columns[index];
    if (cell === '') continue;
    if (column?.field) item[column.field] = cell;
    else extraNotes.push(column?.title ? `${column.title}: ${cell}` : cell);
    if (!column) item.hasExtraCells = true;
  }
  return { ...item, note: [item.note ?? '', ...extraNotes].join('\n') };
}

function parseRow(cells: string[], columns: Column[]): LineContent {
  const item = readItem(cells, columns);
  const reasons = strings.importSkipReasons;
  if (findColumnField(item.name) === 'name') {
    return { kind: 'skipped', reason: reasons.tableHeader };
  }
  if (isOnlyMarkup(item.name)) return { kind: 'skipped', reason: reasons.noName };
  if (TOTAL_CELL.test(item.name)) return { kind: 'skipped', reason: reasons.total };
  return { kind: 'item', item };
}

/** Parses `body`, the text below `header`, whose line breaks are "\n". */
export function* parseTableLines(body: string, header: TableHeader): Generator<ParsedLine> {
  const { data, errors } = parse<string[]>(body, { delimiter: header.delimiter, newline: '\n' });
  let lineNumber = header.lineNumber + 1;
  for (const [rowIndex, row] of data.entries()) {
    // After an unmatched quote, the following rows become part of one cell.
    if (errors[0]?.row === rowIndex) {
      throw new UserFacingError(strings.importErrors.unmatchedQuote(lineNumber));
    }
    const cells = row.map((cell) => cell.trim());
    const text = cells.filter(Boolean).join(', ');
    if (text !== '') yield { lineNumber, text, ...parseRow(cells, header.columns) };
    lineNumber += row.join('').split('\n').length;
  }
}
