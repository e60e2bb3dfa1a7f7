import { countCodePoints, getNameKey, sanitizeName, sanitizeNote } from './text';
import {
  MAX_BOX_LABEL_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
  MAX_ROOM_COUNT,
  MAX_ROOM_NAME_LENGTH,
} from '../constants/limits';
import { strings } from '../locales/en';

/** The message to show, or undefined for valid input. */
export type ValidationMessage = string | undefined;

function validateLength(text: string, maxLength: number): ValidationMessage {
  return countCodePoints(text) > maxLength ? strings.validation.tooLong(maxLength) : undefined;
}

export function validateItemName(input: string): ValidationMessage {
  const name = sanitizeName(input);
  if (name === '') return strings.validation.itemNameRequired;
  return validateLength(name, MAX_ITEM_NAME_LENGTH);
}

/** Validates a new or renamed room against the names of all other rooms. */
export function validateRoomName(input: string, otherNames: string[]): ValidationMessage {
  const name = sanitizeName(input);
  if (otherNames.length >= MAX_ROOM_COUNT) return strings.limits.rooms;
  if (name === '') return strings.validation.roomNameRequired;
  if (otherNames.map(getNameKey).includes(getNameKey(name))) {
    return strings.validation.duplicateRoom;
  }
  return validateLength(name, MAX_ROOM_NAME_LENGTH);
}

export function validateNote(input: string): ValidationMessage {
  return validateLength(sanitizeNote(input) ?? '', MAX_NOTE_LENGTH);
}

export function validateBoxLabel(input: string): ValidationMessage {
  return validateLength(sanitizeName(input), MAX_BOX_LABEL_LENGTH);
}

/** Returns null unless `input` is a decimal integer from 1 to `MAX_QUANTITY`. */
export function parseQuantity(input: string): number | null {
  if (!/^\d+$/.test(input.trim())) return null;
  const quantity = Number(input);
  return quantity >= 1 && quantity <= MAX_QUANTITY ? quantity : null;
}

export function validateQuantity(input: string): ValidationMessage {
  return parseQuantity(input) === null ? strings.validation.quantity : undefined;
}

export function validateResetWord(input: string): ValidationMessage {
  return input.trim() === strings.wipe.word ? undefined : strings.validation.resetWord;
}
