import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

/** Groups skeletons into one element that screen readers call "Loading". */
export function LoadingView(props: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const { t } = useTranslation();
  return <View accessible role="progressbar" aria-label={t('common.loading')} {...props} />;
}
