import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message` after what it is already saying. */
export function announceMessage(message: string): void {
  // TalkBack queues announcements itself. VoiceOver would interrupt the previous one.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
