import { render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Stepper } from './Stepper';

it.each([
  ['Increase Hours', 4, 5],
  ['Decrease Hours', 4, 3],
  ['Increase Hours', 11.5, 12],
])('"%s" changes %d to %d', async (name, value, expectedValue) => {
  const onChange = jest.fn();
  render(<Stepper label="Hours" value={value} min={1} max={12} onChange={onChange} />);

  await userEvent.press(screen.getByRole('button', { name }));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

it.each([
  ['Decrease Hours', 1],
  ['Increase Hours', 12],
])('disables "%s" at the bound %d', (name, value) => {
  render(<Stepper label="Hours" value={value} min={1} max={12} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('announces the new value to screen readers', async () => {
  const announcementSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  render(<Stepper label="Hours" value={4} min={1} max={12} onChange={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'Increase Hours' }));

  expect(announcementSpy).toHaveBeenCalledWith('5', { queue: true });
});
