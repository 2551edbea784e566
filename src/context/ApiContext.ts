import { createContext } from 'react';

import type { ApiClient } from '../lib/api/client';
import { useRequiredContext } from './useRequiredContext';

export const ApiContext = createContext<ApiClient | null>(null);

/** Returns the API client that is bound to the current session's token. */
export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiContext');
}
