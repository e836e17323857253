import type { PersonTap } from '@tapak/core/api/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  FlexColumn,
  FlexRow,
  Panel,
  PrivateImage,
  Touchable,
} from '../../../../shared/components';
import { useFormatters, useRegionLabels } from '../../../../shared/hooks';
import { RADIUS, useIsCompact } from '../../../../shared/theme';
import { getReviewState } from '../../services/reviewState';
import { FlagReasons } from '../FlagReasons';
import { ReviewStatePill } from '../ReviewStatePill';

export function TapFactsPanel({
  item,
  onEnlarge,
}: {
  item: PersonTap;
  onEnlarge(): void;
}): ReactElement {
  const { t } = useTranslation(['review', 'attendance']);
  const { formatDate, formatDistance, formatZonedTime } = useFormatters();
  const { describePerson } = useRegionLabels();
  const isCompact = useIsCompact();
  const { tap } = item;
  const statePill = <ReviewStatePill state={getReviewState(item)} />;
  const distance = t('attendance:distanceFromOffice', { distance: formatDistance(tap.distanceM) });
  return (
    <Panel>
      <FlexRow gap="lg" align="flex-start">
        <Touchable
          aria-label={t('evidence.enlargeSelfie')}
          onPress={onEnlarge}
          style={[styles.selfieButton, isCompact && styles.compactSelfieButton]}
        >
          <PrivateImage mediaKey={tap.selfieKey} label="" style={styles.selfie} />
        </Touchable>
        <FlexColumn gap="sm" style={styles.facts}>
          <View>
            <AppText weight="bold">{item.fullName}</AppText>
            <AppText variant="small" color="secondary">
              {describePerson(item)}
            </AppText>
          </View>
          <View>
            <AppText variant="small" weight="bold">
              {`${t(`tapKind.${tap.kind}`)} ${formatZonedTime(tap.serverTime, tap.timezone)}`}
            </AppText>
            <AppText variant="small" color="secondary">
              {`${formatDate(tap.date, 'long')}\n${distance}`}
            </AppText>
          </View>
          {!isCompact && statePill}
        </FlexColumn>
      </FlexRow>
      {isCompact && statePill}
      <FlagReasons tap={tap} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  selfieButton: { width: '38%', maxWidth: 180 },
  compactSelfieButton: { width: 72 },
  selfie: { width: '100%', aspectRatio: 3 / 4, borderRadius: RADIUS.field },
  facts: { flex: 1 },
});
