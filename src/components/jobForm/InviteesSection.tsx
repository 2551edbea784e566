import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../lib/api/models';
import { toggleItem } from '../../lib/utils/selection';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { SectionCard } from '../ui/SectionCard';
import type { JobFormControlProps } from './jobFormControl';

export type Invitee = Pick<UserSummary, 'id' | 'displayName'>;

interface InviteesSectionProps extends JobFormControlProps {
  invitees: Invitee[];
}

export function InviteesSection({ control, invitees }: InviteesSectionProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'invitedWorkerIds' });

  return (
    <SectionCard title={t('jobForm.invitees')} icon="people">
      <Field hint={t('jobForm.inviteesHint')}>
        <ChipGroup>
          {invitees.map(({ id, displayName }) => (
            <Chip
              key={id}
              role="checkbox"
              label={displayName}
              icon={field.value.includes(id) ? 'checkmark' : 'add'}
              isSelected={field.value.includes(id)}
              onPress={() => field.onChange(toggleItem(field.value, id))}
            />
          ))}
        </ChipGroup>
      </Field>
    </SectionCard>
  );
}
