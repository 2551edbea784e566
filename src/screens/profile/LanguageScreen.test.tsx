import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderScreen';
import { LanguageScreen } from './LanguageScreen';

it('applies the selected language at once', async () => {
  await renderScreen(LanguageScreen);

  await userEvent.press(screen.getByRole('radio', { name: 'Español' }));

  expect(await screen.findByRole('heading', { name: 'Idioma' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Español' })).toBeChecked();
});
