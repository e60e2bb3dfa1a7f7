import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  cancelDatePicker,
  doubleTapButton,
  expectText,
  getButton,
  getCheckbox,
  getListedRoomNames,
  launchApp,
  performPan,
  pickDate,
  pressButton,
  pressCheckbox,
  pressHardwareBack,
  pressRadio,
  pressSwitch,
  resumeAppAt,
  submitText,
  TODAY,
  typeText,
} from '../support';

const launchInQuiz = () => launchApp(null, { onboardingSeen: true });

async function launchOnRoomsStep() {
  const app = await launchInQuiz();
  await pressRadio('In 4 weeks');
  await pressButton('Next');
  return app;
}

async function launchOnSummary(...focusAreas) {
  const app = await launchOnRoomsStep();
  await pressCheckbox('Kitchen', 'Bedroom');
  await pressButton('Next');
  await pressCheckbox(...focusAreas);
  await pressButton('Next');
  return app;
}

describe('welcome swiper', () => {
  test('Start on the last page opens the quiz', async () => {
    await launchApp(null);
    await pressButton('Next', 'Next', 'Next', 'Start');
    expectText('Step 1 of 4');
  });

  test.each([
    [-200, 'Page 2 of 4'],
    [-20, 'Page 1 of 4'],
    [200, 'Page 1 of 4'],
  ])('a swipe of %i points from the first page ends on "%s"', async (translationX, label) => {
    await launchApp(null);
    await performPan('welcome-swipe', { translationX });
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('a restart after Skip opens the quiz', async () => {
    const app = await launchApp(null);
    await pressButton('Skip');
    await app.restartApp();
    expectText('Step 1 of 4');
  });

  test('a failed write after Skip returns to the swiper', async () => {
    const app = await launchApp(null);
    app.database.failStatements();
    await pressButton('Skip');
    expectText("Couldn't save, try again");
    expect(getButton('Skip')).toBeOnTheScreen();
  });
});

describe('date step', () => {
  test('Next stays disabled when the picker is cancelled', async () => {
    await launchInQuiz();
    await cancelDatePicker('Choose a date');
    expect(getButton('Next')).toBeDisabled();
  });

  test('the picker starts at the beginning of today', async () => {
    await launchInQuiz();
    const { minimumDate } = await cancelDatePicker('Choose a date');
    expect(new Date(minimumDate)).toEqual(new Date('2027-01-10T00:00'));
  });

  test('today can be chosen', async () => {
    await launchInQuiz();
    await pickDate('Choose a date', TODAY);
    expect(getButton('Next')).toBeEnabled();
  });

  test('a chosen date that has since passed blocks Next', async () => {
    await launchInQuiz();
    await pickDate('Choose a date', TODAY);
    await resumeAppAt('2027-01-11T09:00');
    expectText('Choose today or a later date');
    expect(getButton('Next')).toBeDisabled();
  });
});

describe('rooms step', () => {
  test('Next is disabled without a room', async () => {
    await launchOnRoomsStep();
    expect(getButton('Next')).toBeDisabled();
  });

  test('a custom room starts empty', async () => {
    await launchOnRoomsStep();
    await submitText('Add room', '  Attic ');
    await pressButton('Next', 'Next', 'Confirm');
    expect(screen.getByLabelText('Attic progress')).toHaveTextContent('—');
  });

  test('a duplicate name gets an error and stays in the field', async () => {
    await launchOnRoomsStep();
    await submitText('Add room', 'KIDS’ ROOM');
    expectText('You already have a room with this name');
    expect(screen.getByLabelText('Add room')).toHaveDisplayValue('KIDS’ ROOM');
  });

  test('Next adds a room that was typed but not submitted', async () => {
    await launchOnRoomsStep();
    await typeText('Add room', 'Attic');
    await pressButton('Next', 'Next', 'Confirm');
    expect(getListedRoomNames()).toEqual(['Attic']);
  });
});

describe('summary', () => {
  test('shows the date, the room count and the estimate', async () => {
    await launchOnSummary();
    ['Sun, Feb 7', '2 rooms', 'About 23 items'].forEach(expectText);
  });

  test('Confirm applies the focus areas', async () => {
    const app = await launchOnSummary('Fragile first');
    await pressButton('Confirm');
    expect((await app.readItem('Plates and bowls')).priority).toBe('HIGH');
  });

  test('the furnished switch lowers the estimate', async () => {
    await launchOnSummary();
    await pressSwitch('Furnished home');
    expectText('About 18 items');
  });

  test('a furnished plan has no furniture', async () => {
    const app = await launchOnSummary();
    await pressSwitch('Furnished home');
    await pressButton('Confirm');
    expectText('0 of 18 packed');
    expect(await app.readItem('Wardrobe')).toBeUndefined();
  });

  test('a failed Confirm keeps the answers', async () => {
    const app = await launchOnSummary();
    app.database.failStatements(/INSERT INTO items/);
    await pressButton('Confirm');
    expectText("Couldn't save, try again");
    expectText('2 rooms');
  });

  test('a failed Confirm stores no part of the plan', async () => {
    const app = await launchOnSummary();
    app.database.failStatements(/INSERT INTO items/);
    await pressButton('Confirm');
    expect(await app.readPlan()).toBeNull();
  });

  test('a double tap on Confirm writes once', async () => {
    const app = await launchOnSummary();
    const statements = [];
    app.database.setInterceptor((sql) => statements.push(sql));
    await doubleTapButton('Confirm');
    expect(statements.filter((sql) => sql === 'COMMIT')).toHaveLength(1);
  });
});

describe('going back', () => {
  test('keeps the answers', async () => {
    await launchOnSummary('Heavy early');
    await pressButton('Back');
    expect(getCheckbox('Heavy early')).toBeChecked();
    await pressButton('Back');
    expect(getCheckbox('Bedroom')).toBeChecked();
    await pressButton('Back');
    expectText('Sun, Feb 7');
  });

  test('the hardware button opens the previous step', async () => {
    await launchOnSummary();
    await pressHardwareBack();
    expectText('Step 3 of 4');
  });

  test('a double tap moves one step', async () => {
    await launchOnSummary();
    await fireEvent.press(getButton('Back'));
    await advanceTime(100);
    await pressButton('Back');
    expectText('Step 3 of 4');
  });
});
