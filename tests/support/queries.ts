import { screen } from '@testing-library/react-native';

export const getButton = (name) => screen.getByRole('button', { name });
export const getCheckbox = (name) => screen.getByRole('checkbox', { name });

export function getAncestors(element) {
  return element.parent ? [element.parent, ...getAncestors(element.parent)] : [];
}

/** Returns labels in visual order. FlashList recycles cells, so their tree order is arbitrary. */
function getListedLabels(name) {
  const getCellIndex = (element) =>
    getAncestors(element).find(({ props }) => 'index' in props).props.index;
  return screen
    .queryAllByRole('button', { name })
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map(({ props }) => props.accessibilityLabel);
}

export const getListedItemNames = () =>
  getListedLabels(/^Edit /).map((label) => label.replace('Edit ', ''));
export const getListedRoomNames = () =>
  getListedLabels(/, \d+ of \d+ packed$/).map((label) => label.split(',')[0]);

export const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
export const expectNoText = (text) => expect(screen.queryByText(text)).toBeNull();
export const expectHeading = (name) =>
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
