import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '../../../test/renderScreen';
import { ConfirmDialog } from './ConfirmDialog';

async function renderDialog({ isLoading = false } = {}) {
  const onCancel = jest.fn();
  await renderComponent(
    <ConfirmDialog
      isVisible
      title="Cancel this job?"
      message="Every applicant is told."
      confirmLabel="Cancel job"
      isLoading={isLoading}
      onConfirm={jest.fn()}
      onCancel={onCancel}
    />,
  );
  return { onCancel };
}

it.each([
  [false, 1],
  [true, 0],
])('with isLoading %p, the escape gesture cancels %i time(s)', async (isLoading, expectedCount) => {
  const { onCancel } = await renderDialog({ isLoading });

  fireEvent(screen.getByLabelText('Cancel this job?'), 'accessibilityEscape');

  expect(onCancel).toHaveBeenCalledTimes(expectedCount);
});

it('moves the VoiceOver focus to its title', async () => {
  const sendEvent = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent');
  await renderDialog();

  fireEvent(screen.getByRole('heading', { name: 'Cancel this job?' }), 'layout');

  expect(sendEvent.mock.calls).toMatchObject([
    [{ props: { children: 'Cancel this job?' } }, 'focus'],
  ]);
});
