import { isNewerVersion } from './version';

test.each([
  ['1.10.0', '1.9.0', true],
  ['1.0.1', '1.0', true],
  ['1.0.0', '1.0', false],
  ['1.9.9', '2.0.0', false],
  ['<html>', '1.0.0', false],
])('isNewerVersion(%s, %s) is %s', (candidate, installed, expected) => {
  expect(isNewerVersion(candidate, installed)).toBe(expected);
});
