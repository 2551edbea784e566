import { render, screen, userEvent } from '@testing-library/react-native';
import { createRef } from 'react';
import type { TextInput } from 'react-native';

import { i18n } from '../../lib/i18n';
import { TextField } from './TextField';

it('focuses the input when its prefix is pressed', async () => {
  const inputRef = createRef<TextInput>();
  render(<TextField ref={inputRef} label="Pay" prefix="$" />);
  const focusSpy = jest.spyOn(inputRef.current!, 'focus');

  await userEvent.press(screen.getByText('$'));

  expect(focusSpy).toHaveBeenCalledTimes(1);
});

it('counts an emoji as one character', () => {
  render(<TextField label="Note" value="👍👍" maxCodePoints={200} />);

  expect(screen.getByText('2 / 200')).toBeOnTheScreen();
});

it('replaces the hint with the error', () => {
  render(<TextField label="Phone" hint="Optional" error="Add the area code." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Add the area code.');
  expect(screen.queryByText('Optional')).toBeNull();
});

it.each([
  ['next', 'Siguiente'],
  ['done', 'Listo'],
] as const)('translates the "%s" button of an iOS number pad', async (enterKeyHint, expected) => {
  await i18n.changeLanguage('es');

  render(<TextField label="Pago" inputMode="decimal" enterKeyHint={enterKeyHint} />);

  expect(screen.getByLabelText('Pago')).toHaveProp('inputAccessoryViewButtonLabel', expected);
});
