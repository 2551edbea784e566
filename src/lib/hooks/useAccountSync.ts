import { useDeviceTokenRegistration } from './useDeviceTokenRegistration';
import { useInboxSync } from './useInboxSync';
import { useSystemNotifications } from './useSystemNotifications';
import { useHiredApplications } from './useWorkerApplications';

/** The work that continues on every screen of a signed-in user. Call it once, from the Home route. */
export function useAccountSync(): void {
  useSystemNotifications();
  useDeviceTokenRegistration();
  useInboxSync();
  // Saves the address and arrival notes of each hire, even if the worker never opens the job.
  useHiredApplications();
}
