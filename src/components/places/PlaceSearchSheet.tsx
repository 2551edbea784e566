import { useState, type ReactElement } from 'react';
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
      <PlaceSearch onSelect={handleSelect} />
    </Sheet>
  );
}

function PlaceSearch({ onSelect }: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  return (
    <>
      <TextField
        isLabelHidden
        label={t('places.searchLabel')}
        placeholder={t('places.placeholder')}
        icon="search"
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.placeQuery.max}
        value={text}
        onChangeText={setText}
      />
      {text.trim() === '' ? (
        <AppText variant="small" color="textMuted">
          {t('places.hint')}
        </AppText>
      ) : (
        <PlaceResults text={text} onSelect={onSelect} />
      )}
    </>
  );
}
