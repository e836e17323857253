import type { DirectoryEntry } from '@tapak/core/api/people';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FlexRow, InitialsAvatar } from '../../../../shared/components';
import { useRegionLabels } from '../../../../shared/hooks';

/** The content of the hero, below the person's name. */
export function PostingSummary({ person }: { person: DirectoryEntry }): ReactElement {
  const workplaceName = useRegionLabels().formatWorkplace(person);
  return (
    <FlexRow>
      <InitialsAvatar fullName={person.fullName} size={48} />
      <View style={styles.text}>
        <AppText weight="semibold" color="onHero">
          {person.position}
        </AppText>
        <AppText variant="small" color="onHeroSecondary">
          {workplaceName}
        </AppText>
      </View>
    </FlexRow>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
