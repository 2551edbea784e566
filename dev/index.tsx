import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { TestLoginPicker } from './testLogins/TestLoginPicker';

// Imported dynamically, because react-native-maps throws when a browser evaluates it.
const servicesModule =
  Platform.OS === 'web' ? import('./browserServices') : import('./phoneServices');

function DevApp(): ReactElement {
  return (
    <>
      <App services={use(servicesModule).services} />
      <TestLoginPicker />
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
