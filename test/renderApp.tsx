import { renderAsync, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import type { Services } from '../src/lib/services/services';
import type { FakeApi } from './fakes/api';
import { createFakeServices } from './fakes/services';

/** Starts the whole app, with its real session, navigation and cache persistence. */
export async function renderApp(api: FakeApi, overrides: Partial<Services> = {}) {
  const services = createFakeServices(api, overrides);
  await renderAsync(<App services={services} />);

  /** Discards everything in memory and keeps what is stored, as when the system ends the app. */
  async function restartApp(): Promise<void> {
    await screen.unmountAsync();
    await renderAsync(<App services={services} />);
  }

  return { services, restartApp };
}
