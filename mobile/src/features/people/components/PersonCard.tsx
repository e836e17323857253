import type { DirectoryEntry } from '@tapak/core/api/people';
import type { ReactElement, ReactNode } from 'react';
import { AppText, FlexColumn, InitialsAvatar, ListCard } from '../../../shared/components';
import { useRegionLabels } from '../../../shared/hooks';
import type { Tone } from '../../../shared/theme';
import { useCurrentUser } from '../../../store/hooks';

interface PersonCardProps {
  person: DirectoryEntry;
  tone?: Tone;
  onPress(): void;
  children?: ReactNode;
}

/** Names the person's region only to a viewer who sees more than one village. */
export function PersonCard({ person, tone, onPress, children }: PersonCardProps): ReactElement {
  const viewer = useCurrentUser();
  const workplaceName = useRegionLabels().formatWorkplace(person);
  return (
    <ListCard
      leading={<InitialsAvatar fullName={person.fullName} size={44} tone={tone} />}
      title={person.fullName}
      subtitle={person.position}
      onPress={onPress}
    >
      <FlexColumn gap="xs">
        {viewer.villageId === null && (
          <AppText variant="caption" color="secondary">
            {workplaceName}
          </AppText>
        )}
        {children}
      </FlexColumn>
    </ListCard>
  );
}
