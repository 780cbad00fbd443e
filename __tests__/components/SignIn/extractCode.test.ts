import {extractCode} from '../../../src/components/SignIn/extractCode';

it.each([
  ['a typed digit', '123', '12', '123'],
  ['a typed letter', '12a', '12', '12'],
  ['a deleted digit', '12345', '123456', '12345'],
  ['a seventh digit', '1234567', '123456', '123456'],
  ['a paste with a space', '123 456', '', '123456'],
  ['a paste with a dash and a line break', '123–456\n', '', '123456'],
  ['full-width digits', '１２３４５６', '', '123456'],
  ['a paste after typed digits', '99123456', '99', '123456'],
  ['a pasted sentence', 'Valid for 10 minutes: 012345 is your code', '', '012345'],
])('handles %s', (_name, text, previousCode, expectedCode) => {
  expect(extractCode(text, previousCode)).toBe(expectedCode);
});
