import { MAX_IMPORT_LINE_COUNT, MAX_IMPORT_LINE_LENGTH } from '../../constants/limits';
import { strings } from '../../locales/en';
import { findPresetTemplate } from '../rows';
import { getNameKey } from '../text';
import { assertImportSize } from '../textFile';
import type { Plan } from '../types';
import { UserFacingError } from '../UserFacingError';
import { isExportLine, parseExportLine } from './exportLines';
import { groupLines } from './groupLines';
import { findTableHeader } from './tableHeader';
import { parseTableLines } from './tableLines';
import { parseTextLine } from './textLines';
import type { ParsedLine, ParsedList, SourceLine } from './types';

/** Returns the lines that contain text, and refuses input that cannot be a list. */
function getSourceLines(rawLines: string[]): SourceLine[] {
  const errors = strings.importErrors;
  const lines: SourceLine[] = [];
  for (const [index, text] of rawLines.entries()) {
    // UTF-16 text without a byte order mark decodes as UTF-8 with NUL characters.
    if (text.includes('\0')) throw new UserFacingError(errors.notUtf8);
    if (text.length > MAX_IMPORT_LINE_LENGTH) {
      throw new UserFacingError(errors.lineTooLong(index + 1));
    }
    if (/[^\s,;]/.test(text)) lines.push({ lineNumber: index + 1, text });
    if (lines.length > MAX_IMPORT_LINE_COUNT) throw new UserFacingError(errors.tooManyLines);
  }
  if (lines.length === 0) throw new UserFacingError(errors.empty);
  return lines;
}

function* parseLines(input: string, plan: Plan): Generator<ParsedLine> {
  const rawLines = input.split(/\r\n|[\n\r\u2028\u2029]/);
  const lines = getSourceLines(rawLines);
  const isExport = lines.some(({ text }) => isExportLine(text.trim()));
  const header = isExport ? null : findTableHeader(lines);

  if (header) {
    for (const line of lines.filter(({ lineNumber }) => lineNumber < header.lineNumber)) {
      yield { ...line, kind: 'skipped', reason: strings.importSkipReasons.aboveHeader };
    }
    yield* parseTableLines(rawLines.slice(header.lineNumber).join('\n'), header);
  } else {
    const roomNameKeys = new Set(plan.rooms.map((room) => getNameKey(room.name)));
    const isRoomName = (name: string): boolean =>
      roomNameKeys.has(getNameKey(name)) || findPresetTemplate(name) !== undefined;
    for (const line of lines) {
      const text = line.text.trim();
      const exportContent = isExport ? parseExportLine(text) : null;
      yield { ...line, ...(exportContent ?? parseTextLine(text, isRoomName)) };
    }
  }
}

/** Parses a pasted or loaded list. Throws a `UserFacingError` for input that it refuses whole. */
export function parseList(input: string, plan: Plan): ParsedList {
  assertImportSize(new TextEncoder().encode(input).length);
  return groupLines(parseLines(input, plan), plan.move);
}
