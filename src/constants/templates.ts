import type { Category, Priority } from '../domain/types';

export type TemplateItem = {
  name: string;
  category: Category;
  defaultPriority: Priority;
  /** In daily use until the move. */
  isEssential: boolean;
  /** Furniture or a large appliance, which a furnished home supplies. */
  isFurniture: boolean;
};

export type SeedTemplate = { roomName: string; items: TemplateItem[] };

type TemplateRow = [name: string, Category, Priority, flag?: 'essential' | 'furniture'];

function defineTemplate(roomName: string, rows: TemplateRow[]): SeedTemplate {
  const items = rows.map(([name, category, defaultPriority, flag]) => ({
    name,
    category,
    defaultPriority,
    isEssential: flag === 'essential',
    isFurniture: flag === 'furniture',
  }));
  return { roomName, items };
}

export const ROOM_TEMPLATES: SeedTemplate[] = [
  defineTemplate('Kitchen', [
    ['Plates and bowls', 'FRAGILE', 'MEDIUM'],
    ['Wine glasses', 'FRAGILE', 'HIGH'],
    ['Mugs', 'FRAGILE', 'MEDIUM', 'essential'],
    ['Microwave', 'HEAVY', 'MEDIUM'],
    ['Pots and pans', 'HEAVY', 'MEDIUM'],
    ['Fridge', 'HEAVY', 'LOW', 'furniture'],
    ['Baking trays and tins', 'GENERAL', 'HIGH'],
    ['Cutlery and utensils', 'GENERAL', 'MEDIUM', 'essential'],
    ['Kettle', 'GENERAL', 'LOW', 'essential'],
    ['Pantry food', 'GENERAL', 'LOW'],
  ]),
  defineTemplate('Bedroom', [
    ['Out-of-season clothes', 'GENERAL', 'HIGH'],
    ['Spare bedding', 'GENERAL', 'HIGH'],
    ['Mirror', 'FRAGILE', 'HIGH'],
    ['Shoes', 'GENERAL', 'MEDIUM'],
    ['Jewellery', 'FRAGILE', 'MEDIUM'],
    ['Bedside lamp', 'FRAGILE', 'MEDIUM'],
    ['Wardrobe', 'HEAVY', 'MEDIUM', 'furniture'],
    ['Chest of drawers', 'HEAVY', 'MEDIUM', 'furniture'],
    ['Bed frame', 'HEAVY', 'LOW', 'furniture'],
    ['Mattress', 'HEAVY', 'LOW', 'furniture'],
    ['Everyday clothes', 'GENERAL', 'MEDIUM', 'essential'],
    ['Duvet and pillows', 'GENERAL', 'LOW', 'essential'],
    ['Phone chargers', 'GENERAL', 'LOW', 'essential'],
  ]),
  defineTemplate('Living Room', [
    ['Books', 'HEAVY', 'HIGH'],
    ['Pictures and frames', 'FRAGILE', 'HIGH'],
    ['Vases and ornaments', 'FRAGILE', 'HIGH'],
    ['Board games', 'GENERAL', 'HIGH'],
    ['Cushions and throws', 'GENERAL', 'MEDIUM'],
    ['Rug', 'GENERAL', 'MEDIUM'],
    ['Floor lamp', 'FRAGILE', 'MEDIUM'],
    ['Television', 'FRAGILE', 'MEDIUM'],
    ['Bookcase', 'HEAVY', 'MEDIUM', 'furniture'],
    ['Coffee table', 'HEAVY', 'MEDIUM', 'furniture'],
    ['Sofa', 'HEAVY', 'LOW', 'furniture'],
    ['House plants', 'FRAGILE', 'LOW'],
    ['Remotes and cables', 'GENERAL', 'MEDIUM', 'essential'],
  ]),
  defineTemplate('Bathroom', [
    ['Spare towels', 'GENERAL', 'HIGH'],
    ['Spare toiletries', 'GENERAL', 'HIGH'],
    ['Perfume and cosmetics', 'FRAGILE', 'MEDIUM'],
    ['Bathroom scales', 'FRAGILE', 'MEDIUM'],
    ['Hair dryer', 'GENERAL', 'MEDIUM'],
    ['Storage cabinet', 'HEAVY', 'LOW', 'furniture'],
    ['Bath mat and towels', 'GENERAL', 'LOW'],
    ['Medicines and first aid', 'GENERAL', 'MEDIUM', 'essential'],
    ['Toothbrushes and wash bag', 'GENERAL', 'LOW', 'essential'],
    ['Toilet paper', 'GENERAL', 'LOW', 'essential'],
  ]),
  defineTemplate('Dining Room', [
    ['Best china', 'FRAGILE', 'HIGH'],
    ['Serving dishes', 'FRAGILE', 'HIGH'],
    ['Tablecloths and napkins', 'GENERAL', 'HIGH'],
    ['Glassware', 'FRAGILE', 'MEDIUM'],
    ['Candles and holders', 'GENERAL', 'MEDIUM'],
    ['Sideboard', 'HEAVY', 'MEDIUM', 'furniture'],
    ['Dining table', 'HEAVY', 'LOW', 'furniture'],
    ['Dining chairs', 'HEAVY', 'LOW', 'furniture'],
    ['Placemats and coasters', 'GENERAL', 'LOW'],
  ]),
  defineTemplate('Garage', [
    ['Holiday decorations', 'FRAGILE', 'HIGH'],
    ['Camping gear', 'GENERAL', 'HIGH'],
    ['Sports equipment', 'GENERAL', 'HIGH'],
    ['Power tools', 'HEAVY', 'HIGH'],
    ['Garden tools', 'GENERAL', 'MEDIUM'],
    ['Lawn mower', 'HEAVY', 'MEDIUM'],
    ['Shelving', 'HEAVY', 'MEDIUM', 'furniture'],
    ['Bicycles', 'HEAVY', 'LOW'],
    ['Ladder', 'HEAVY', 'LOW'],
    ['Screwdrivers and hex keys', 'GENERAL', 'MEDIUM', 'essential'],
  ]),
  defineTemplate('Office', [
    ['Files and paperwork', 'HEAVY', 'HIGH'],
    ['Reference books', 'HEAVY', 'HIGH'],
    ['Stationery', 'GENERAL', 'HIGH'],
    ['Printer', 'FRAGILE', 'MEDIUM'],
    ['Monitor', 'FRAGILE', 'MEDIUM'],
    ['Keyboard and cables', 'GENERAL', 'MEDIUM'],
    ['Desk lamp', 'FRAGILE', 'MEDIUM'],
    ['Desk', 'HEAVY', 'LOW', 'furniture'],
    ['Office chair', 'HEAVY', 'LOW', 'furniture'],
    ['Laptop', 'FRAGILE', 'LOW', 'essential'],
    ['Passports and documents', 'GENERAL', 'MEDIUM', 'essential'],
  ]),
  defineTemplate('Laundry', [
    ['Spare linen', 'GENERAL', 'HIGH'],
    ['Sewing kit', 'GENERAL', 'HIGH'],
    ['Iron', 'FRAGILE', 'MEDIUM'],
    ['Ironing board', 'GENERAL', 'MEDIUM'],
    ['Drying rack and pegs', 'GENERAL', 'MEDIUM'],
    ['Tumble dryer', 'HEAVY', 'MEDIUM', 'furniture'],
    ['Washing machine', 'HEAVY', 'LOW', 'furniture'],
    ['Vacuum cleaner', 'GENERAL', 'LOW', 'essential'],
    ['Cleaning supplies', 'GENERAL', 'MEDIUM', 'essential'],
  ]),
  defineTemplate("Kids' Room", [
    ['Outgrown clothes', 'GENERAL', 'HIGH'],
    ['Artwork and keepsakes', 'FRAGILE', 'HIGH'],
    ['Puzzles and games', 'GENERAL', 'HIGH'],
    ['Story books', 'HEAVY', 'MEDIUM'],
    ['Toys', 'GENERAL', 'MEDIUM'],
    ['Toy chest', 'HEAVY', 'MEDIUM', 'furniture'],
    ['Bed or cot', 'HEAVY', 'LOW', 'furniture'],
    ['Clothes and shoes', 'GENERAL', 'MEDIUM', 'essential'],
    ['School bags', 'GENERAL', 'LOW', 'essential'],
    ['Night light', 'FRAGILE', 'LOW', 'essential'],
    ['Favourite cuddly toy', 'GENERAL', 'LOW', 'essential'],
  ]),
];

/** Offered with the suggested items only. It is not a preset room. */
export const FORGOTTEN_ITEMS_TEMPLATE: SeedTemplate = defineTemplate('Easily forgotten', [
  ['Spare keys', 'GENERAL', 'MEDIUM'],
  ['Things in the loft', 'GENERAL', 'HIGH'],
  ['Things in the shed', 'GENERAL', 'HIGH'],
  ['Things lent out', 'GENERAL', 'HIGH'],
  ['Dry cleaning and repairs', 'GENERAL', 'HIGH'],
  ['Outdoor pots', 'FRAGILE', 'MEDIUM'],
  ['Hidden valuables', 'GENERAL', 'MEDIUM'],
  ['Coats behind doors', 'GENERAL', 'MEDIUM'],
  ['Curtains and blinds', 'GENERAL', 'LOW'],
  ['Doorbell and smart bulbs', 'FRAGILE', 'LOW'],
  ['Last load in the dishwasher', 'FRAGILE', 'LOW', 'essential'],
  ['Router', 'GENERAL', 'LOW', 'essential'],
]);
