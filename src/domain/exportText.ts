import { countArrivedBoxes, summarizeBox, type BoxSummary } from './boxes';
import { groupBy } from './collections';
import { calculateDaysLeft, formatCountdown, toLocalDate } from './dates';
import { getSuggestedDate } from './milestones';
import { sortForPackingDay } from './ordering';
import { calculatePercent, calculateProgress, getRoomProgress } from './progress';
import type { TextFile } from './textFile';
import type { Item, LocalDate, Plan, Room } from './types';
import { strings } from '../locales/en';

// The wording in this module is a file format: `import/exportLines.ts` parses it.

/** The lines of one block. An empty line separates blocks. */
type Section = string[];

function joinFields(...fields: (string | false | null)[]): string {
  return fields.filter(Boolean).join(' — ');
}

function formatCheckbox(isChecked: boolean): string {
  return isChecked ? '[x]' : '[ ]';
}

function formatHeader(plan: Plan, today: LocalDate): Section {
  const { movingDate } = plan.move;
  const countdown = formatCountdown(calculateDaysLeft(movingDate, today));
  const percent = calculatePercent(calculateProgress(plan.items).overall);
  return [
    joinFields('Moving checklist', `moving date ${movingDate}`, countdown, `${percent}% packed`),
  ];
}

function formatItem({ packed, name, quantity, category, priority }: Item): string {
  return `${formatCheckbox(packed)} ${name} ×${quantity} (${strings.categories[category]}, ${priority})`;
}

/** Lists `items` under each of `rooms`. The counts in a heading always cover the whole room. */
function formatRooms(plan: Plan, rooms: Room[], items: Item[]): Section[] {
  const progress = calculateProgress(plan.items);
  const itemsByRoomId = groupBy(items, (item) => item.roomId);
  return rooms.map((room) => {
    const { packedCount, itemCount } = getRoomProgress(progress, room.id);
    const roomItems = itemsByRoomId.get(room.id) ?? [];
    return [`${room.name} (${packedCount}/${itemCount})`, ...roomItems.map(formatItem)];
  });
}

function formatTimeline({ milestones, move }: Plan): Section {
  const lines = milestones.map(({ done, doneAt, key, title }) =>
    joinFields(
      `${formatCheckbox(done)} ${title}`,
      `suggested ${getSuggestedDate(key, move.movingDate)}`,
      doneAt && `done ${toLocalDate(doneAt)}`,
    ),
  );
  return ['Timeline', ...lines];
}

function formatBox({ box, roomName, items, isFragile, isHeavy }: BoxSummary): string {
  return joinFields(
    `Box ${box.number}`,
    roomName,
    box.label,
    strings.counts.items(items.length),
    isFragile && 'Fragile',
    isHeavy && 'Heavy',
    box.openFirst && 'Open first',
    box.arrived && 'Arrived',
  );
}

function formatBoxes(plan: Plan): Section {
  const summaries = plan.boxes.map((box) => summarizeBox(plan, box));
  const unboxedItems = plan.items.filter((item) => item.boxId === null);
  const countUnboxed = (category: Item['category']): number =>
    unboxedItems.filter((item) => item.category === category).length;
  return [
    'Boxes',
    joinFields(
      `Total: ${strings.counts.boxes(summaries.length)}`,
      `${summaries.filter(({ isFragile }) => isFragile).length} fragile`,
      `${summaries.filter(({ isHeavy }) => isHeavy).length} heavy`,
      `${summaries.filter(({ box }) => box.openFirst).length} open first`,
      `${countArrivedBoxes(plan.boxes)} arrived`,
    ),
    joinFields(
      `Not in a box: ${strings.counts.items(unboxedItems.length)}`,
      `${countUnboxed('FRAGILE')} fragile`,
      `${countUnboxed('HEAVY')} heavy`,
    ),
    ...summaries.map(formatBox),
  ];
}

function createFile(plan: Plan, today: LocalDate, sections: Section[]): TextFile {
  const blocks = [formatHeader(plan, today), ...sections].map((lines) => lines.join('\n'));
  return { name: `moving-checklist-${plan.move.movingDate}.txt`, text: `${blocks.join('\n\n')}\n` };
}

export function exportChecklist(plan: Plan, today: LocalDate): TextFile {
  const sections = [...formatRooms(plan, plan.rooms, plan.items), formatTimeline(plan)];
  if (plan.boxes.length > 0) sections.push(formatBoxes(plan));
  return createFile(plan, today, sections);
}

export function exportRoom(plan: Plan, today: LocalDate, room: Room): TextFile {
  return createFile(plan, today, formatRooms(plan, [room], plan.items));
}

export function exportRemainingItems(plan: Plan, today: LocalDate): TextFile {
  const items = plan.items.filter((item) => !item.packed);
  const roomIds = new Set(items.map((item) => item.roomId));
  const rooms = plan.rooms.filter((room) => roomIds.has(room.id));
  return createFile(plan, today, formatRooms(plan, rooms, sortForPackingDay(items, rooms)));
}

export function exportMissingBoxes(plan: Plan, today: LocalDate): TextFile {
  const heading = joinFields(
    'Missing boxes',
    `${countArrivedBoxes(plan.boxes)} of ${plan.boxes.length} arrived`,
  );
  const sections = plan.boxes
    .filter((box) => !box.arrived)
    .map((box) => summarizeBox(plan, box))
    .map((summary) => [
      formatBox(summary),
      ...summary.items.map((item) => `- ${item.name} ×${item.quantity}`),
    ]);
  return createFile(plan, today, [[heading], ...sections]);
}
