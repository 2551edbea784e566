import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderScreen';
import { PostJobScreen } from './PostJobScreen';

describe('PostJobScreen', () => {
  it.each([
    ['Landscaping', 'landscaping'],
    ['Moving', 'moving'],
    ['Cleaning', 'cleaning'],
    ['Construction', 'construction'],
    ['Painting', 'painting'],
    ['Hauling', 'hauling'],
    ['Loading', 'loading'],
    ['General labor', 'general_labor'],
  ])('opens the form for the %s template', async (name, category) => {
    const { getCurrentRoute } = await renderScreen(PostJobScreen);

    await userEvent.press(screen.getByRole('button', { name }));

    expect(getCurrentRoute()).toEqual({ name: 'JobForm', params: { mode: 'create', category } });
  });
});
