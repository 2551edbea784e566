import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderComponent } from '../../../test/renderScreen';
import { Sheet } from './Sheet';

async function renderSheet(isVisible: boolean) {
  const onClose = jest.fn();
  await renderComponent(
    <Sheet isVisible={isVisible} onClose={onClose} title="Filters">
      <Text>Distance</Text>
    </Sheet>,
  );
  return { onClose };
}

it('does not mount its children while closed', async () => {
  await renderSheet(false);

  expect(screen.queryByText('Distance', { includeHiddenElements: true })).toBeNull();
});

it('calls onClose when the backdrop is pressed', async () => {
  const { onClose } = await renderSheet(true);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});
