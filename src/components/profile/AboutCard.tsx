import type { ReactElement } from 'react';

import type { UserProfile } from '../../lib/api/models';
import { CategoryChip } from '../categories/CategoryChip';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';

export function AboutCard({
  bio,
  skills,
}: Pick<UserProfile, 'bio' | 'skills'>): ReactElement | null {
  if (bio === null && skills.length === 0) return null;

  return (
    <Card>
      {bio !== null && <AppText>{bio}</AppText>}
      {skills.length > 0 && (
        <ChipGroup>
          {skills.map((skill) => (
            <CategoryChip key={skill} category={skill} />
          ))}
        </ChipGroup>
      )}
    </Card>
  );
}
