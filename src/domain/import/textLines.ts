import { strings } from '../../locales/en';
import { splitQuantity } from '../quickAdd';
import { collapseWhitespace } from '../text';
import { isOnlyMarkup, parseCategory, parsePriority } from './cellValues';
import { findColumnField } from './tableHeader';
import type { LineContent, RawItem } from './types';

const BULLET = /^(?:[-*+–—](?: |$)|-(?=[^\d-])|[•◦▪‣·●○] ?|\d{1,5}[.)](?: |$))/;
const UNCHECKED_BOX = /^(?:\[ ?\]|[☐□⬜◻]\ufe0f?) ?/;
const CHECKED_BOX = /^(?:\[[x✓✔]\]|[☑☒✅✓✔]\ufe0f?) ?/i;
const MARKDOWN_HEADING = /^#{1,6} (.+)$/;
const BOLD = /^(?:\*\*|__)(.+)(?:\*\*|__)(:?)$/;
const QUOTED_CELL = /^"((?:[^"]|"")*)"$/;
const TRAILING_TAGS = / ?\(([a-z, ]{3,30})\)$/i;

/** Extracts a trailing "(Fragile)" or "(Heavy, HIGH)". Other brackets stay in the name. */
function splitTags(text: string): Pick<RawItem, 'name' | 'category' | 'priority'> {
  const tags = TRAILING_TAGS.exec(text)?.[1]?.split(',') ?? [];
  const category = tags.find(parseCategory);
  const priority = tags.find(parsePriority);
  if (tags.some((tag) => tag !== category && tag !== priority)) return { name: text };
  return { name: text.replace(TRAILING_TAGS, ''), category, priority };
}

function parseItem(line: string): RawItem {
  const text = line.replace(BULLET, '');
  const isPacked = CHECKED_BOX.test(text);
  const label = text.replace(isPacked ? CHECKED_BOX : UNCHECKED_BOX, '').replace(BOLD, '$1');
  // Tags may follow the quantity, "Mugs x6 (Fragile)", or precede it, "Mugs (Fragile) x6".
  const outer = splitTags(label);
  const { name, quantityText } = splitQuantity(outer.name);
  const inner = splitTags(name);
  return {
    name: inner.name,
    quantity: quantityText,
    category: outer.category ?? inner.category,
    priority: outer.priority ?? inner.priority,
    packed: isPacked ? 'yes' : 'no',
  };
}

/** Returns `line` without heading markup. An unmarked line is returned unchanged. */
function stripHeadingMarkup(line: string): string {
  return line.replace(MARKDOWN_HEADING, '$1').replace(BOLD, '$1$2').replace(/:$/, '');
}

/** Parses one line of a list that has an item or a heading on each line. */
export function parseTextLine(text: string, isRoomName: (name: string) => boolean): LineContent {
  // A CSV file with one column has no delimiter, but it quotes cells that contain a comma.
  const line = collapseWhitespace(QUOTED_CELL.exec(text)?.[1]?.replaceAll('""', '"') ?? text);
  const reasons = strings.importSkipReasons;
  if (isOnlyMarkup(line)) return { kind: 'skipped', reason: reasons.noName };

  const hasItemMarker = [BULLET, UNCHECKED_BOX, CHECKED_BOX].some((marker) => marker.test(line));
  if (!hasItemMarker) {
    if (findColumnField(line) === 'name') return { kind: 'skipped', reason: reasons.tableHeader };
    const roomName = stripHeadingMarkup(line);
    if (roomName !== line || isRoomName(line)) return { kind: 'heading', roomName };
  }
  return { kind: 'item', item: parseItem(line) };
}
