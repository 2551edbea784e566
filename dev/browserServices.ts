import type { Services } from '../src/lib/services/services';
import { getDevApiUrl, sharedServices } from './sharedServices';
import { createBrowserDateTimePickerService } from './standIns/browserDateTimePicker';
import { createBrowserNotificationService } from './standIns/browserNotifications';
import { createBrowserSocketService } from './standIns/browserSocket';
import { createBrowserTokenStorage } from './standIns/browserTokenStorage';
import { createBrowserMapService } from './standIns/map/browserMap';

const API_URL_STORAGE_KEY = 'sunup.apiUrl';

/** Stores `?apiUrl=` for the tab, because navigation rewrites the URL that a reload would open. */
function resolveApiUrl(): string {
  const requestedUrl = new URLSearchParams(window.location.search).get('apiUrl');
  if (requestedUrl) sessionStorage.setItem(API_URL_STORAGE_KEY, requestedUrl);
  return sessionStorage.getItem(API_URL_STORAGE_KEY) ?? getDevApiUrl(window.location.hostname);
}

export const services: Services = {
  ...sharedServices,
  apiUrl: resolveApiUrl(),
  dateTimePicker: createBrowserDateTimePickerService(),
  map: createBrowserMapService(),
  notifications: createBrowserNotificationService(),
  socket: createBrowserSocketService(),
  tokenStorage: createBrowserTokenStorage(),
};
