import { ROOM_TEMPLATES } from '../../constants/templates';
import type { FocusAreas, LocalDate } from '../../domain/types';

export type QuizDraft = {
  movingDate: LocalDate | null;
  /** The presets, followed by the rooms that the user added. */
  offeredRoomNames: string[];
  selectedRoomNames: ReadonlySet<string>;
  focusAreas: FocusAreas;
  isFurnished: boolean;
};

export type StepProps = { draft: QuizDraft; onChange: (changes: Partial<QuizDraft>) => void };

export const EMPTY_DRAFT: QuizDraft = {
  movingDate: null,
  offeredRoomNames: ROOM_TEMPLATES.map((template) => template.roomName),
  selectedRoomNames: new Set(),
  focusAreas: { focusFragileFirst: false, focusHeavyEarly: false, focusEssentialsLast: false },
  isFurnished: false,
};

/** Returns the selected rooms in the order of their chips. */
export function getRoomNames(draft: QuizDraft): string[] {
  return draft.offeredRoomNames.filter((name) => draft.selectedRoomNames.has(name));
}
