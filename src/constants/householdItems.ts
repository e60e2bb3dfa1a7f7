import type { Category } from '../domain/types';

function splitTerms(commaSeparatedTerms: string): string[] {
  return commaSeparatedTerms.split(',').map((term) => term.trim());
}

/**
 * Lower-case singular terms of one or two words. A two-word term takes precedence over its last
 * word, so GENERAL lists only the exceptions.
 */
export const TERMS_BY_CATEGORY: Record<Category, string[]> = {
  FRAGILE: splitTerms(`
    aquarium, art, artwork, bauble, blender, bottle, bowl, bulb, cafetiere, camera, carafe, cello,
    ceramic, chandelier, china, clock, coffee machine, coffee maker, computer, console, crockery,
    crystal, cup, decanter, dinner set, dish, espresso machine, figurine, fish tank, flute, frame,
    glass, glassware, guitar, imac, ipad, jar, jewellery, jewelry, jug, lamp, lampshade, lantern,
    laptop, mirror, monitor, mug, night light, ornament, painting, pc, perfume, photo, picture,
    plant, plant pot, plate, platter, playstation, porcelain, pottery, printer, projector, record,
    record player, saucer, sculpture, speaker, stereo, tablet, tea set, teacup, teapot, telescope,
    television, tumbler, turntable, tv, vase, vinyl, violin, wine, xbox`),
  HEAVY: splitTerms(`
    air conditioner, armchair, barbecue, bbq, bed, bed frame, bench, bicycle, bike, book, bookcase,
    bookshelf, bookshelves, bureau, cabinet, chair, chest, cookbook, cooker, cot, couch, crib,
    cupboard, desk, dishwasher, drawer, dresser, dryer, dumbbell, freezer, fridge, futon, generator,
    grill, headboard, kettlebell, ladder, lawnmower, mattress, microwave, mower, nightstand,
    ottoman, oven, pan, piano, power tool, recliner, refrigerator, rowing machine, safe, settee,
    sewing machine, shelves, shelving, sideboard, sofa, stand mixer, stove, table, textbook,
    toolbox, trampoline, treadmill, trunk, tv stand, tv unit, wardrobe, washer, washing machine,
    weight, workbench`),
  GENERAL: splitTerms(`
    air bed, baby monitor, cat bed, dog bed, dog bowl, hair dryer, medical record, paper cup,
    paper plate, plastic bowl, plastic cup, plastic plate, tax record, water bottle`),
};

/** Items in daily use until the move, which "Essentials last" sets to LOW. */
export const ESSENTIAL_TERMS: string[] = splitTerms(`
  charger, cutlery, duvet, first aid, kettle, key, laptop, medication, medicine, mug, night light,
  passport, pillow, router, toilet paper, toilet roll, toothbrush, toothpaste, wallet`);
