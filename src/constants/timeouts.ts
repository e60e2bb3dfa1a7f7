export const NOTICE_TIMEOUT_MS = 6_000;
export const TICK_UNDO_TIMEOUT_MS = 1_500;
/** Replaces both timeouts above while a screen reader is on. */
export const SCREEN_READER_TIMEOUT_MS = 30_000;
export const CELEBRATION_TIMEOUT_MS = 2_400;
