import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TextLink } from '../ui/TextLink';
import type { JobFormControlProps } from './jobFormControl';

interface DefaultAddressNoteProps extends JobFormControlProps {
  defaultAddress: string;
  onChangePress: () => void;
}

/** Shows a prefilled address beside Publish, because its field is below the first screenful. */
export function DefaultAddressNote({
  control,
  defaultAddress,
  onChangePress,
}: DefaultAddressNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const address = useWatch({ control, name: 'address' });
  if (address === '' || address !== defaultAddress) return null;

  return (
    <View style={styles.row}>
      <Icon name="location-outline" size={16} color="textMuted" />
      <AppText variant="small" color="textMuted" numberOfLines={1} style={styles.address}>
        {address}
      </AppText>
      <TextLink
        label={t('jobForm.change')}
        aria-label={t('jobForm.changeAddress')}
        onPress={onChangePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
  address: { flex: 1 },
});
