import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import { renderComponent, renderScreen } from '../../../test/renderScreen';
import type { RootScreenProps } from '../../navigation/types';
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

/** Reports where the panel came to rest, which it cannot do itself without a layout. */
function settlePanel(position: 'open' | 'closed'): void {
  fireEvent(screen.getByText('Distance'), 'change', position === 'open' ? 0 : -1);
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

it('calls onClose when the panel is dragged away', async () => {
  const { onClose } = await renderSheet(true);
  settlePanel('open');

  settlePanel('closed');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each([
  [249, 1],
  [250, 0],
])(
  '%i ms into a close that the panel never reports, has %i child',
  async (elapsedMs, expectedCount) => {
    function ClosableSheet() {
      const [isVisible, setIsVisible] = useState(true);
      return (
        <Sheet isVisible={isVisible} onClose={() => setIsVisible(false)} title="Filters">
          <Text>Distance</Text>
        </Sheet>
      );
    }
    await renderComponent(<ClosableSheet />);
    settlePanel('open');
    jest.useFakeTimers();

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    await act(() => jest.advanceTimersByTimeAsync(elapsedMs));

    expect(screen.queryAllByText('Distance', { includeHiddenElements: true })).toHaveLength(
      expectedCount,
    );
  },
);

it('calls onClose when another screen opens', async () => {
  const onClose = jest.fn();
  function NavigatingScreen({ navigation }: RootScreenProps<'Home'>) {
    return (
      <Sheet isVisible onClose={onClose} title="Filters">
        <Text onPress={() => navigation.navigate('Help')}>Help</Text>
      </Sheet>
    );
  }
  await renderScreen(NavigatingScreen);

  await userEvent.press(screen.getByText('Help'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each(['Screen text', 'Distance'])('hides the covered "%s" from screen readers', async (text) => {
  await renderComponent(
    <>
      <Text>Screen text</Text>
      <Sheet isVisible onClose={jest.fn()} title="Filters">
        <Text>Distance</Text>
        <Sheet isVisible onClose={jest.fn()} title="Pick dates">
          <Text>May</Text>
        </Sheet>
      </Sheet>
    </>,
  );

  await screen.findByText('May');
  expect(screen.queryByText(text)).toBeNull();
});
