import type { Page, WebSocketRoute } from '@playwright/test';

/**
 * Lets a test cut the page's requests and sockets. Unlike `context.setOffline`, the preview's own
 * files still load, as an installed app's do, so `page.reload()` is an offline restart.
 */
export async function createNetworkSwitch(page: Page, apiUrl: string) {
  const sockets = new Set<WebSocketRoute>();
  let isOffline = false;

  await page.route(`${apiUrl}/**`, (route) =>
    isOffline && route.request().resourceType() === 'fetch' ? route.abort() : route.fallback(),
  );
  await page.routeWebSocket('**/socket', async (socket) => {
    if (isOffline) return socket.close();
    sockets.add(socket).add(socket.connectToServer());
  });

  return async function setOffline(value: boolean) {
    isOffline = value;
    if (!isOffline) return;
    await Promise.all([...sockets].map((socket) => socket.close()));
    sockets.clear();
  };
}
