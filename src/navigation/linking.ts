import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import type { RootStackParamList } from './types';

/**
 * Opens `sunup://jobs/<id>` and `sunup://conversations/<id>`. expo-linking keeps the latest URL, so
 * a link that arrives before sign-in is followed after it. A followed URL is cleared: otherwise it
 * would open again for the next account, or after recovery from a crash that it caused.
 */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['sunup://'],
  config: {
    // Puts the tabs under a linked screen, so that Back stays inside the app.
    initialRouteName: 'Home',
    screens: {
      JobDetail: 'jobs/:jobId',
      Chat: 'conversations/:conversationId',
    },
  },
  getInitialURL() {
    const url = Linking.getLinkingURL();
    Linking.clearInitialURL();
    return url;
  },
  subscribe(openUrl) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      Linking.clearInitialURL();
      openUrl(url);
    });
    return () => subscription.remove();
  },
};
