import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderScreen';
import { AboutScreen } from './AboutScreen';

it('credits GeoNames with its licence', async () => {
  await renderScreen(AboutScreen);

  expect(screen.getByRole('link', { name: 'GeoNames' })).toHaveTextContent(/CC BY 4\.0/);
});
