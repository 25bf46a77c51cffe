import { getTitleError, parseMinutes } from './taskValidation';

test('getTitleError accepts 200 code points', () => {
  expect(getTitleError('🦝'.repeat(200))).toBeNull();
});

test('getTitleError names the length and the limit', () => {
  expect(getTitleError('a'.repeat(201))).toBe(
    'That’s 201 characters. The limit is 200.',
  );
});

test('getTitleError rejects a blank title', () => {
  expect(getTitleError(' \n\u00a0')).toBe('Give it a few words.');
});

test.each([' 90 ', '９０'])('parseMinutes reads "%s" as 90', text => {
  expect(parseMinutes(text)).toBe(90);
});

test.each(['', '0', '-5', '1.5', '1e2', '10000'])(
  'parseMinutes rejects "%s"',
  text => {
    expect(parseMinutes(text)).toBeNull();
  },
);
