import type { IconName } from './ui';
import { findSimilarTemplate } from '../domain/suggestions';
import type { Category } from '../domain/types';

export const BOX_ICON: IconName = 'package-variant-closed';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  FRAGILE: 'glass-fragile',
  HEAVY: 'weight',
  GENERAL: 'tag-outline',
};

const ICONS_BY_PRESET_NAME: Record<string, IconName> = {
  Kitchen: 'stove',
  Bedroom: 'bed-outline',
  'Living Room': 'sofa-outline',
  Bathroom: 'bathtub-outline',
  'Dining Room': 'table-chair',
  Garage: 'garage-variant',
  Office: 'desk',
  Laundry: 'washing-machine',
  "Kids' Room": 'teddy-bear',
};

export function getRoomIcon(roomName: string): IconName {
  return ICONS_BY_PRESET_NAME[findSimilarTemplate(roomName)?.roomName ?? ''] ?? 'door';
}
