import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { LIMITS } from '../../constants/limits';
import { spacing, typography } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import type { QuickReplyKey } from '../../lib/api/models';
import { useAnnouncement } from '../../lib/hooks/useAnnouncement';
import { useDraft } from '../../lib/hooks/useDraft';
import { useSendMessage } from '../../lib/hooks/useOutbox';
import { countCodePoints } from '../../lib/utils/text';
import { AppText, MAX_FONT_SCALE } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { QuickReplies } from './QuickReplies';

const CONTROL_HEIGHT = 48;
const INPUT_PADDING = (CONTROL_HEIGHT - typography.body.lineHeight) / 2;
const COUNTER_THRESHOLD = 900;

interface ComposerProps {
  conversationId: string;
  quickReplyKeys: QuickReplyKey[];
}

/** Owns the draft, so that a keystroke re-renders nothing else. */
export function Composer({ conversationId, quickReplyKeys }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [draft, setDraft] = useDraft(conversationId);
  const sendMessage = useSendMessage(conversationId);

  const { max } = LIMITS.message;
  const body = draft.trim();
  const length = countCodePoints(body);
  const isTooLong = length > max;
  const lineHeight = typography.body.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  useAnnouncement(isTooLong ? t('common.tooLong', { max }) : undefined);

  function sendDraft(): void {
    sendMessage(body);
    setDraft('');
  }

  return (
    <View style={styles.composer}>
      {draft === '' && <QuickReplies conversationId={conversationId} replyKeys={quickReplyKeys} />}
      {length >= COUNTER_THRESHOLD && (
        <AppText
          role={isTooLong ? 'alert' : undefined}
          variant={isTooLong ? 'captionStrong' : 'caption'}
          color={isTooLong ? 'danger' : 'textMuted'}
          align="right"
          style={styles.counter}
        >
          {t(isTooLong ? 'messages.composer.tooLong' : 'messages.composer.counter', {
            length,
            max,
          })}
        </AppText>
      )}
      <View style={styles.controls}>
        <TextInput
          multiline
          aria-label={t('messages.composer.label')}
          placeholder={t('messages.composer.label')}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={draft}
          onChangeText={setDraft}
          // A multiline input that is cleared from code can keep its previous height.
          style={[styles.input, draft === '' && { height: lineHeight + 2 * INPUT_PADDING }]}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('messages.composer.send')}
          isDisabled={length === 0 || isTooLong}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { gap: spacing.sm, paddingTop: spacing.xs },
  counter: { paddingHorizontal: spacing.lg },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    maxHeight: CONTROL_HEIGHT + 4 * typography.body.lineHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: INPUT_PADDING,
    borderRadius: CONTROL_HEIGHT / 2,
    color: colors.text,
    backgroundColor: colors.surfaceMuted,
    outlineColor: colors.primary,
  },
  sendButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
}));
