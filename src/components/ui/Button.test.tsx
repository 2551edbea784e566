import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

it.each([
  [{}, 1],
  [{ isLoading: true }, 0],
  [{ isDisabled: true }, 0],
])('with %j, calls onPress %i times for one press', async (props, expectedCount) => {
  const onPress = jest.fn();
  render(<Button label="Apply" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Apply' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
