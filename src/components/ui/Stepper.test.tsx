import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderScreen';
import { Stepper } from './Stepper';

it.each([
  ['Increase Hours', 4, 5],
  ['Decrease Hours', 4, 3],
  ['Increase Hours', 11.5, 12],
])('"%s" changes %d to %d', async (name, value, expectedValue) => {
  const onChange = jest.fn();
  await renderComponent(
    <Stepper label="Hours" value={value} min={1} max={12} onChange={onChange} />,
  );

  await userEvent.press(screen.getByRole('button', { name }));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

it.each([
  ['Decrease Hours', 1],
  ['Increase Hours', 12],
])('disables "%s" at the bound %d', async (name, value) => {
  await renderComponent(
    <Stepper label="Hours" value={value} min={1} max={12} onChange={jest.fn()} />,
  );

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
