import { renderAsync } from '@testing-library/react-native';

import { App } from '../src/App';
import type { Services } from '../src/lib/services/services';

/** Starts the whole app. Unmounting it and calling this again with the same services is a restart. */
export async function renderApp(services: Services): Promise<void> {
  await renderAsync(<App services={services} />);
}
