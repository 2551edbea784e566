import { countCodePoints, getInitials } from './text';

describe('countCodePoints', () => {
  it.each([
    ['', 0],
    ['José', 4],
    ['👍👍', 2],
  ])('counts %j as %i', (text, expected) => {
    expect(countCodePoints(text)).toBe(expected);
  });
});

describe('getInitials', () => {
  it.each([
    ['Marco R.', 'MR'],
    ['dana', 'D'],
    ['  Ángel de la Cruz ', 'ÁC'],
    ['🔨 Joe', '🔨J'],
    ['', ''],
  ])('abbreviates %j to %j', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
