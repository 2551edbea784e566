import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderScreen } from '../../../test/renderScreen';
import { HelpScreen } from './HelpScreen';

it.each(['Sunup handles no money', 'Sunup runs no background checks', 'Never pay to get a job'])(
  'states "%s"',
  async (expectedText) => {
    await renderScreen(HelpScreen);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it("opens the support page in the app's language", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderScreen(HelpScreen, { locale: 'es', services: { apiUrl: 'https://api.example.com' } });

  await userEvent.press(screen.getByRole('link', { name: 'Contactar a soporte' }));

  expect(openUrl).toHaveBeenCalledWith('https://api.example.com/support?lang=es');
});

it('shows a toast when no app can open the page', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  await renderScreen(HelpScreen);

  await userEvent.press(screen.getByRole('link', { name: 'Contact support' }));

  expect(await screen.findByText("We couldn't open that on this phone.")).toBeOnTheScreen();
});
