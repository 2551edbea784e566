import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PublicPageRow } from '../../components/profile/PublicPageRow';
import { Banner } from '../../components/ui/Banner';
import { RowContent } from '../../components/ui/RowContent';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SettingsGroup } from '../../components/ui/SettingsGroup';
import { StackHeader } from '../../components/ui/StackHeader';

const FACTS = [
  { name: 'money', icon: 'cash-outline' },
  { name: 'checks', icon: 'id-card-outline' },
  { name: 'fees', icon: 'hand-left-outline' },
] as const;

const TIPS = [
  { name: 'share', icon: 'people-outline' },
  { name: 'record', icon: 'chatbubbles-outline' },
  { name: 'leave', icon: 'walk-outline' },
  { name: 'report', icon: 'flag-outline' },
] as const;

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollScreen header={<StackHeader title={t('safety.help.title')} />}>
      <Banner icon="call-outline" message={t('safety.emergency')} />
      <SettingsGroup>
        <PublicPageRow page="support" />
      </SettingsGroup>
      <SettingsGroup title={t('safety.help.factsTitle')}>
        {FACTS.map(({ name, icon }) => (
          <RowContent
            key={name}
            icon={icon}
            label={t(`safety.help.facts.${name}.label`)}
            description={t(`safety.help.facts.${name}.description`)}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup title={t('safety.help.tipsTitle')}>
        {TIPS.map(({ name, icon }) => (
          <RowContent
            key={name}
            icon={icon}
            label={t(`safety.help.tips.${name}.label`)}
            description={t(`safety.help.tips.${name}.description`)}
          />
        ))}
      </SettingsGroup>
    </ScrollScreen>
  );
}
