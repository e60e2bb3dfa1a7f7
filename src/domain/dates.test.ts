import {
  addCalendarDays,
  calculateDaysLeft,
  calculateMsUntilTomorrow,
  formatCountdown,
  formatShortDate,
  parseLocalDate,
  toLocalDate,
} from './dates';
import { setMilestoneDone } from './edits/move';
import { exportChecklist } from './exportText';
import { getSuggestedDate } from './milestones';
import { createSmallHome } from '../../tests/support/plans';

const HOUR_MS = 3_600_000;

test.each([
  [30, '30 days left'],
  [1, '1 day left'],
  [0, 'Moving day!'],
  [-1, 'Moved 1 day ago'],
  [-12, 'Moved 12 days ago'],
])('a countdown of %i reads "%s"', (daysLeft, expected) => {
  expect(formatCountdown(daysLeft)).toBe(expected);
});

test('a date in another year includes the year', () => {
  expect(formatShortDate('2028-01-03', '2027-12-30')).toBe('Mon, Jan 3, 2028');
});

describe.each([
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/Havana',
  'America/Santiago',
  'America/St_Johns',
  'Europe/London',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])('on every day of 2027 in %s', (timeZone) => {
  // UTC arithmetic is the independent oracle.
  const getDate = (dayIndex) =>
    new Date(Date.UTC(2027, 0, 1 + dayIndex)).toISOString().slice(0, 10);
  const mapDays = (callback) => Array.from({ length: 365 }, (_, dayIndex) => callback(dayIndex));
  beforeEach(() => setTimeZone(timeZone));

  test('a date survives the picker round trip', () => {
    expect(mapDays((index) => toLocalDate(parseLocalDate(getDate(index))))).toEqual(
      mapDays(getDate),
    );
  });

  test.each(['00:00', '23:59'])('at %s, a move tomorrow is 1 day away', (time) => {
    const daysLeft = mapDays((index) =>
      calculateDaysLeft(getDate(index + 1), toLocalDate(new Date(`${getDate(index)}T${time}`))),
    );
    expect(new Set(daysLeft)).toEqual(new Set([1]));
  });

  test('two days later, two fewer days are left', () => {
    const daysLeft = mapDays((index) =>
      calculateDaysLeft(getDate(index + 30), addCalendarDays(getDate(index), 2)),
    );
    expect(new Set(daysLeft)).toEqual(new Set([28]));
  });

  test.each([
    ['SORTING', 28],
    ['FRAGILE', 14],
    ['HEAVY', 7],
    ['FINAL', 1],
  ])('%s is suggested %i days before the move', (key, dayCount) => {
    expect(mapDays((index) => getSuggestedDate(key, getDate(index + dayCount)))).toEqual(
      mapDays(getDate),
    );
  });

  test.each(['00:01', '23:59'])('a milestone done at %s carries the local date', (time) => {
    const plan = createSmallHome();
    const doneDates = mapDays((index) => {
      const doneAt = new Date(`${getDate(index)}T${time}`).toISOString();
      const { text } = exportChecklist(
        setMilestoneDone(plan, plan.milestones[0].id, true, doneAt),
        getDate(0),
      );
      return /done (\S+)/.exec(text)[1];
    });
    expect(doneDates).toEqual(mapDays(getDate));
  });

  test('the midnight timer fires at the first instant of the next day', () => {
    const datesAroundTimer = mapDays((index) => {
      const now = new Date(`${getDate(index)}T12:00`);
      const fireTime = now.getTime() + calculateMsUntilTomorrow(now);
      return [toLocalDate(new Date(fireTime - 1)), toLocalDate(new Date(fireTime))];
    });
    expect(datesAroundTimer).toEqual(mapDays((index) => [getDate(index), getDate(index + 1)]));
  });
});

test.each([
  ['Europe/London', '2027-03-28', 23],
  ['Europe/London', '2027-10-31', 25],
  ['Australia/Lord_Howe', '2027-10-03', 23.5],
  ['America/Santiago', '2027-09-05', 23],
])('in %s, %s lasts %d hours', (timeZone, date, hourCount) => {
  setTimeZone(timeZone);
  expect(calculateMsUntilTomorrow(parseLocalDate(date))).toBe(hourCount * HOUR_MS);
});

test('a day whose midnight is skipped starts at 01:00', () => {
  setTimeZone('America/Santiago');
  expect(parseLocalDate('2027-09-05').getHours()).toBe(1);
});
