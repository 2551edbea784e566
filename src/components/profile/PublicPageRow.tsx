import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenPublicPage, type PublicPage } from '../../lib/hooks/useOpenPublicPage';
import { LinkRow } from '../ui/LinkRow';

const ROWS = {
  terms: { icon: 'document-text-outline', labelKey: 'settings.about.terms' },
  privacy: { icon: 'lock-closed-outline', labelKey: 'settings.about.privacy' },
  support: { icon: 'help-buoy-outline', labelKey: 'safety.help.support' },
  'delete-account': {
    icon: 'document-text-outline',
    labelKey: 'settings.deleteAccount.explanation',
  },
} as const;

/** A settings row that opens one of the server's public pages in the browser. */
export function PublicPageRow({ page }: { page: PublicPage }): ReactElement {
  const { t } = useTranslation();
  const openPublicPage = useOpenPublicPage();
  const { icon, labelKey } = ROWS[page];

  return (
    <LinkRow isExternal icon={icon} label={t(labelKey)} onPress={() => openPublicPage(page)} />
  );
}
