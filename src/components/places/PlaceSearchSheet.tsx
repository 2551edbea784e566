import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { LIMITS } from '../../constants/limits';
import type { Place } from '../../lib/api/models';
import { AppText } from '../ui/AppText';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { TextLink } from '../ui/TextLink';
import { PlaceResults } from './PlaceResults';

interface PlaceSearchProps {
  onSelect: (place: Place) => void;
  /** Shortcuts that are shown until the user types. */
  children?: ReactNode;
}

interface PlaceSearchSheetProps extends PlaceSearchProps {
  isVisible: boolean;
  title: string;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function PlaceSearchSheet({
  isVisible,
  title,
  onSelect,
  onClose,
  children,
}: PlaceSearchSheetProps): ReactElement {
  const { t } = useTranslation();

  function handleSelect(place: Place): void {
    Keyboard.dismiss();
    onSelect(place);
    onClose();
  }

  return (
    <Sheet
      isFullHeight
      isVisible={isVisible}
      title={title}
      headerAction={<TextLink label={t('common.cancel')} onPress={onClose} />}
      onClose={onClose}
    >
      <PlaceSearch onSelect={handleSelect}>{children}</PlaceSearch>
    </Sheet>
  );
}

function PlaceSearch({ onSelect, children }: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const idleContent = children ?? (
    <AppText variant="small" color="textMuted">
      {t('places.hint')}
    </AppText>
  );

  return (
    <>
      <TextField
        isLabelHidden
        label={t('places.searchLabel')}
        placeholder={t('places.placeholder')}
        icon="search"
        // The keyboard would cover the shortcuts.
        autoFocus={children === undefined}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.placeQuery.max}
        value={text}
        onChangeText={setText}
      />
      {text.trim() === '' ? idleContent : <PlaceResults text={text} onSelect={onSelect} />}
    </>
  );
}
