import { parseCodeInput } from './signInCode';

it.each([
  { input: 'a typed digit', previousCode: '01', text: '012', expected: '012' },
  { input: 'a deleted digit', previousCode: '012345', text: '01234', expected: '01234' },
  { input: 'a paste with spaces', previousCode: '', text: ' 012 345 ', expected: '012345' },
  { input: 'a paste after typed digits', previousCode: '01', text: '01012345', expected: '012345' },
  {
    input: 'a digit after a complete code',
    previousCode: '111111',
    text: '1111114',
    expected: '4',
  },
])('returns $expected for $input', ({ text, previousCode, expected }) => {
  expect(parseCodeInput(text, previousCode)).toBe(expected);
});
