import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { avatarColors } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { getInitials } from '../../lib/utils/text';
import { AppText, fixedSizeTextProps } from './AppText';
import { Circle } from './Circle';
import { IconCircle } from './IconCircle';

const INITIALS_SIZE_RATIO = 0.36;

interface AvatarProps {
  name: string;
  /** A path under the API's address. */
  photoUrl?: string | null;
  size?: number;
}

/** A photo over the user's initials, which stay visible while it loads or if it fails to. */
export function Avatar({ name, photoUrl, size = 48 }: AvatarProps): ReactElement {
  const { t } = useTranslation();
  const { apiUrl } = useServices();

  // The placeholder name of a deleted account has no meaningful initials.
  if (name === t('common.formerUser'))
    return <IconCircle icon="person" tone="neutral" size={size} />;

  return (
    <Circle size={size} backgroundColor={getAvatarColor(name)}>
      <AppText
        {...fixedSizeTextProps}
        variant="heading"
        color="onBrand"
        style={{ fontSize: Math.round(size * INITIALS_SIZE_RATIO), lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </AppText>
      {photoUrl ? (
        <Image
          source={`${apiUrl}${photoUrl}`}
          recyclingKey={photoUrl}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Circle>
  );
}

function getAvatarColor(name: string): string | undefined {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length];
}
