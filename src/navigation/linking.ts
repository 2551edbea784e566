import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** Opens `sunup://jobs/<id>` and `sunup://conversations/<id>`. */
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
};
