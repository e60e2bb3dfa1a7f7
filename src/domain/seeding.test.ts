import { calculatePriority, estimateItemCount } from './seeding';
import { NO_FOCUS } from '../../tests/support/plans';

test.each([
  [[], 'FRAGILE', 'LOW', false, 'LOW'],
  [['focusFragileFirst'], 'FRAGILE', 'LOW', false, 'HIGH'],
  [['focusFragileFirst'], 'HEAVY', 'LOW', false, 'LOW'],
  [['focusHeavyEarly'], 'HEAVY', 'LOW', false, 'MEDIUM'],
  [['focusHeavyEarly'], 'HEAVY', 'HIGH', false, 'HIGH'],
  [['focusEssentialsLast'], 'GENERAL', 'HIGH', true, 'LOW'],
  [['focusEssentialsLast'], 'GENERAL', 'HIGH', false, 'HIGH'],
  [['focusFragileFirst', 'focusEssentialsLast'], 'FRAGILE', 'MEDIUM', true, 'LOW'],
])(
  'with %j, a %s %s item (essential: %s) is %s',
  (focusNames, category, defaultPriority, isEssential, expected) => {
    const focusAreas = {
      ...NO_FOCUS,
      ...Object.fromEntries(focusNames.map((name) => [name, true])),
    };
    expect(calculatePriority({ category, defaultPriority, isEssential }, focusAreas)).toBe(
      expected,
    );
  },
);

test('Kitchen has exactly 10 items', () => {
  expect(estimateItemCount(['Kitchen'], false)).toBe(10);
});
