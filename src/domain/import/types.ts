import type { ItemDetails } from '../types';

/** The text of one item as the source gives it, before validation. */
export type RawItem = {
  name: string;
  room?: string;
  quantity?: string;
  category?: string;
  priority?: string;
  packed?: string;
  note?: string;
  hasExtraCells?: boolean;
};

export type LineContent =
  | { kind: 'item'; item: RawItem }
  | { kind: 'heading'; roomName: string; keepIfEmpty?: boolean }
  | { kind: 'skipped'; reason: string };

export type SourceLine = { lineNumber: number; text: string };
export type ParsedLine = SourceLine & LineContent;
export type SkippedLine = SourceLine & { reason: string };

export type ImportRow = {
  /** Unique within one import. */
  lineNumber: number;
  item: ItemDetails & { packed: boolean };
  warnings: string[];
  /** False when the source's value could not be imported, so the row starts unticked. */
  isValid: boolean;
};

/** `roomName` is null for the items that have no room. */
export type ImportGroup = { roomName: string | null; rows: ImportRow[] };

export type ParsedList = { groups: ImportGroup[]; skippedLines: SkippedLine[] };
