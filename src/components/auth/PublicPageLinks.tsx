import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useOpenPublicPage } from '../../lib/hooks/useOpenPublicPage';
import { TextLink } from '../ui/TextLink';

interface PublicPageLinksProps {
  pages: ('terms' | 'privacy' | 'support')[];
}

export function PublicPageLinks({ pages }: PublicPageLinksProps): ReactElement {
  const { t } = useTranslation();
  const openPublicPage = useOpenPublicPage();

  return (
    <View style={styles.row}>
      {pages.map((page) => (
        <TextLink
          key={page}
          role="link"
          label={t(`auth.pages.${page}`)}
          onPress={() => openPublicPage(page)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.md,
  },
});
