import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useChatClient } from '../../context/ChatContext';
import { useServices } from '../../context/ServicesContext';
import type { ServerFrame } from '../api/models';
import {
  getTargetScreen,
  parseNotificationTarget,
  type NotificationTarget,
} from '../utils/notificationTarget';
import { useNotificationText } from './useNotificationText';
import { useOpenNotification } from './useOpenNotification';
import { usePushPermission } from './usePushPermission';

type PushFrame = Extract<ServerFrame, { type: 'push:new' }>;

/** Shows each `push:new` frame as a system notification, and opens the screen of a tapped one. */
export function useSystemNotifications(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifications } = useServices();
  const { socket } = useChatClient();
  const permission = usePushPermission();
  const getNotificationText = useNotificationText();
  const openNotification = useOpenNotification();

  function isTargetVisible({ screen, resourceId }: NotificationTarget): boolean {
    const route = navigation.getState()?.routes.at(-1);
    const isOnTop =
      route?.name === screen && Object.values(route.params ?? {}).includes(resourceId);
    return isOnTop && focusManager.isFocused();
  }

  const showNotification = useEffectEvent(({ kind, payload }: PushFrame) => {
    const { notificationId, message, job } = payload;
    const resourceId = message?.conversationId ?? job.id;
    const target = { screen: getTargetScreen(kind), resourceId, notificationId };
    if (permission !== 'granted' || isTargetVisible(target)) return;

    void notifications.showNotification({
      // A conversation has one notification, which its latest message replaces.
      id: notificationId ?? resourceId,
      ...getNotificationText(kind, payload),
      data: target,
    });
  });

  useEffect(() => {
    void notifications.configureDisplay(t('notifications.channelName'));
  }, [notifications, t]);

  useEffect(
    () =>
      socket.subscribe((event) => {
        if (event.type === 'push:new') showNotification(event);
      }),
    [socket],
  );

  useEffect(
    () =>
      notifications.subscribeToTaps((data) => {
        const target = parseNotificationTarget(data);
        if (target) openNotification(target);
      }),
    [notifications, openNotification],
  );

  // The next account on this phone must not see this account's notifications.
  useEffect(() => () => void notifications.dismissAllNotifications(), [notifications]);
}
