import { MAX_ROOM_NAME_LENGTH } from '../../constants/limits';
import { strings } from '../../locales/en';
import { assertItemCount, assertRoomCount } from '../edits/guards';
import { getNameKey, sanitizeName, truncateText } from '../text';
import type { FocusAreas } from '../types';
import { createImportRow } from './importRow';
import type { ImportGroup, ParsedLine, ParsedList, SkippedLine, SourceLine } from './types';

/** Returns the group of `fullRoomName`, which is added if necessary. "" stands for no room. */
function ensureGroup(groupsByNameKey: Map<string, ImportGroup>, fullRoomName: string): ImportGroup {
  const roomName = truncateText(fullRoomName, MAX_ROOM_NAME_LENGTH);
  const nameKey = getNameKey(roomName);
  const group = groupsByNameKey.get(nameKey) ?? { roomName: roomName || null, rows: [] };
  groupsByNameKey.set(nameKey, group);
  assertRoomCount(groupsByNameKey.size - Number(groupsByNameKey.has('')));
  return group;
}

/** Groups the items by room. Throws as soon as the list alone exceeds the limits of a plan. */
export function groupLines(lines: Iterable<ParsedLine>, focusAreas: FocusAreas): ParsedList {
  const groupsByNameKey = new Map<string, ImportGroup>();
  const skippedByLineNumber = new Map<number, SkippedLine>();
  const skipLine = ({ lineNumber, text }: SourceLine, reason: string): void => {
    skippedByLineNumber.set(lineNumber, { lineNumber, text, reason });
  };
  let heading = { lineNumber: 0, roomName: '' };
  let rowCount = 0;

  for (const line of lines) {
    if (line.kind === 'skipped') {
      skipLine(line, line.reason);
    } else if (line.kind === 'heading') {
      heading = line;
      if (line.keepIfEmpty) ensureGroup(groupsByNameKey, sanitizeName(line.roomName));
      // The heading counts as skipped until an item follows it.
      else skipLine(line, strings.importSkipReasons.emptyHeading);
    } else if (sanitizeName(line.item.name) === '') {
      skipLine(line, strings.importSkipReasons.noName);
    } else {
      rowCount += 1;
      assertItemCount(rowCount);
      skippedByLineNumber.delete(heading.lineNumber);
      const roomName = sanitizeName(line.item.room ?? heading.roomName);
      const group = ensureGroup(groupsByNameKey, roomName);
      const row = createImportRow(line.item, line.lineNumber, focusAreas);
      if (truncateText(roomName, MAX_ROOM_NAME_LENGTH) !== roomName) {
        row.warnings.push(strings.importWarnings.roomShortened);
      }
      group.rows.push(row);
    }
  }
  return { groups: [...groupsByNameKey.values()], skippedLines: [...skippedByLineNumber.values()] };
}
