import type { LineContent } from './types';
import { strings } from '../../locales/en';

// These patterns match the output of `exportText.ts`. Item and room lines are recognised by their
// suffix, so a name that contains markup or a quantity is read back unchanged. They accept any
// whitespace character, because mail and chat apps substitute no-break spaces.
const HEADER = /^Moving\schecklist\s—\smoving\sdate\s\d{4}-\d\d-\d\d\s—\s.+\s—\s\d+%\spacked$/;
const ITEM =
  /^\[(?<packed>[x\s])\]\s(?<name>.+)\s×(?<quantity>\d+)\s\((?<category>Fragile|Heavy|General),\s(?<priority>HIGH|MEDIUM|LOW)\)$/i;
const ROOM = /^(?<roomName>.+)\s\(\d+\/\d+\)$/;
const TIMELINE_LINE = /^Timeline$|^\[[x\s]\]\s.+\s—\ssuggested\s\d{4}-\d\d-\d\d/i;
const BOXES_LINE =
  /^Boxes$|^(?:Total:\s\S+\sbox(?:es)?|Not\sin\sa\sbox:\s\S+\sitems?|Box\s\d+|Missing\sboxes)\s—\s/;

export function isExportLine(text: string): boolean {
  return HEADER.test(text) || ITEM.test(text);
}

/** Returns null for a line that the app's export would not contain. */
export function parseExportLine(text: string): LineContent | null {
  const { name, ...fields } = ITEM.exec(text)?.groups ?? {};
  if (name) return { kind: 'item', item: { name, ...fields } };

  const roomName = ROOM.exec(text)?.groups?.roomName;
  if (roomName) return { kind: 'heading', roomName, keepIfEmpty: true };

  const reasons = strings.importSkipReasons;
  if (HEADER.test(text)) return { kind: 'skipped', reason: reasons.exportHeader };
  if (TIMELINE_LINE.test(text)) return { kind: 'skipped', reason: reasons.exportTimeline };
  if (BOXES_LINE.test(text)) return { kind: 'skipped', reason: reasons.exportBoxes };
  return null;
}
