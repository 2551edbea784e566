import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { act, renderAsync, renderHookAsync } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';

import { AccountProviders } from '../src/components/app/AccountProviders';
import { DeviceProviders } from '../src/components/app/DeviceProviders';
import { ApiContext } from '../src/context/ApiContext';
import { SessionContext } from '../src/context/SessionContext';
import { createApiClient } from '../src/lib/api/client';
import type { Locale, Me } from '../src/lib/api/models';
import { createQueryClient, ME_QUERY_KEY } from '../src/lib/api/queryClient';
import { i18n } from '../src/lib/i18n';
import type { Services } from '../src/lib/services/services';
import type { RootStackParamList } from '../src/navigation/types';
import { buildMe } from './builders';
import { createFakeApi, type FakeApi } from './fakes/api';
import { createFakeServices } from './fakes/services';

export interface RenderOptions {
  api?: FakeApi;
  /** The route params of the screen. */
  params?: object;
  me?: Me;
  services?: Partial<Services>;
  isOffline?: boolean;
  locale?: Locale;
}

interface TestControls {
  queryClient: QueryClient;
  /** The session's `signOut`. */
  signOut: jest.Mock;
  /** The route is named `Subject` until the screen navigates, and `Home` after it goes back. */
  getCurrentRoute: () => { name: string | undefined; params: object | undefined };
  setOffline: (isOffline: boolean) => void;
}

const STUB_ROUTE_NAMES: (keyof RootStackParamList)[] = [
  'Home',
  'JobDetail',
  'JobAlerts',
  'JobForm',
  'Applicants',
  'InviteWorkers',
  'Rate',
  'Chat',
  'Notifications',
  'WorkRecord',
  'UserProfile',
  'EditProfile',
  'NotificationSettings',
  'Language',
  'PrivacySettings',
  'BlockedUsers',
  'Help',
  'About',
  'Report',
];

const Stack = createNativeStackNavigator();

function StubScreen(): null {
  return null;
}

/** Renders `Screen` for a signed-in account, in a stack whose other routes are empty. */
export async function renderScreen<Props extends object>(
  Screen: ComponentType<Props>,
  options: RenderOptions = {},
): Promise<TestControls> {
  const { Providers, controls } = await createTestProviders(options);
  await renderAsync(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Subject" component={Screen as ComponentType} />
      {STUB_ROUTE_NAMES.map((name) => (
        <Stack.Screen key={name} name={name} component={StubScreen} />
      ))}
    </Stack.Navigator>,
    { wrapper: Providers },
  );
  return controls;
}

export function renderComponent(
  element: ReactElement,
  options?: RenderOptions,
): Promise<TestControls> {
  return renderScreen(() => element, options);
}

export async function renderAppHook<Result>(
  useHook: () => Result,
  options: RenderOptions = {},
): Promise<TestControls & { result: { current: Result } }> {
  const { Providers, controls } = await createTestProviders(options);
  const { result } = await renderHookAsync(useHook, { wrapper: Providers });
  return { ...controls, result };
}

async function createTestProviders(options: RenderOptions) {
  const { api = createFakeApi(), me = buildMe(), locale = 'en', params } = options;
  const services = createFakeServices(api, options.services);
  const navigation = createNavigationContainerRef<ParamListBase>();
  const session = { status: 'signedIn', token: 'test-token', userId: me.id } as const;
  const signOut = jest.fn().mockResolvedValue(undefined);
  const sessionValue = { session, signIn: jest.fn(), signOut };
  const apiClient = createApiClient({
    ...services,
    token: session.token,
    connectivity: { reportResponse: jest.fn(), reportFailure: jest.fn() },
    onUnauthorized: signOut,
  });
  const queryClient = createQueryClient();

  function applyConnectivity(isOffline: boolean): void {
    if (isOffline) api.disconnect();
    else api.reconnect();
    onlineManager.setOnline(!isOffline);
  }

  function Providers({ children }: PropsWithChildren): ReactElement {
    const initialState = { routes: [{ name: 'Home' }, { name: 'Subject', params }] };
    return (
      <DeviceProviders services={services}>
        <SessionContext value={sessionValue}>
          <ApiContext value={apiClient}>
            <QueryClientProvider client={queryClient}>
              <NavigationContainer ref={navigation} initialState={initialState}>
                <AccountProviders>{children}</AccountProviders>
              </NavigationContainer>
            </QueryClientProvider>
          </ApiContext>
        </SessionContext>
      </DeviceProviders>
    );
  }

  queryClient.setQueryData(ME_QUERY_KEY, me);
  if (!api.hasRoute('GET /me')) api.on('GET /me', me);
  if (options.isOffline) applyConnectivity(true);
  await i18n.changeLanguage(locale);

  const controls: TestControls = {
    queryClient,
    signOut,
    getCurrentRoute() {
      const route = navigation.getCurrentRoute();
      return { name: route?.name, params: route?.params };
    },
    setOffline(isOffline) {
      act(() => applyConnectivity(isOffline));
    },
  };
  return { Providers, controls };
}
