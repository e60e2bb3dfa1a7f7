import { sanitizeName, sanitizeNote } from './text';

test('a name becomes one line without control characters or unpaired surrogates', () => {
  expect(sanitizeName(' Tea\r\npot\0\u0007\ud83d ')).toBe('Tea pot');
});

test('a note keeps its line breaks', () => {
  expect(sanitizeNote('Wrap\r\nCarry\0\n')).toBe('Wrap\nCarry');
});
