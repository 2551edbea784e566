import { screen, within } from '@testing-library/react-native';

/** Returns queries scoped to the Sheet or ConfirmDialog that has `title`. */
export function getDialog(title: string): ReturnType<typeof within> {
  return within(screen.getByLabelText(title));
}
