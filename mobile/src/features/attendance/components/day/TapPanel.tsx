import type { Tap } from '@tapak/core/api/taps';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  FlexRow,
  ImageViewer,
  Notice,
  Panel,
  PrivateImage,
  Touchable,
} from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { RADIUS, SPACE, useIsCompact } from '../../../../shared/theme';
import { TapReviewActions } from '../../../review/components/TapReviewActions';

export function TapPanel({ tap }: { tap: Tap }): ReactElement {
  const { t } = useTranslation(['attendance', 'common']);
  const { formatDateTime, formatDistance, formatZonedTime } = useFormatters();
  const [isSelfieOpen, setIsSelfieOpen] = useState(false);
  const isCompact = useIsCompact();
  const kindLabel = t(`common:tapKind.${tap.kind}`);
  return (
    <Panel title={kindLabel}>
      <FlexRow gap="lg">
        <Touchable
          aria-label={t('day.openSelfie', { kind: kindLabel })}
          onPress={() => setIsSelfieOpen(true)}
        >
          <PrivateImage
            mediaKey={tap.selfieKey}
            label=""
            style={[styles.selfie, isCompact && styles.compactSelfie]}
          />
        </Touchable>
        <View style={styles.facts}>
          <AppText
            variant={isCompact ? 'heading' : 'title'}
            style={tap.disallowed && styles.disallowed}
          >
            {formatZonedTime(tap.serverTime, tap.timezone)}
          </AppText>
          <View>
            <AppText variant="small" color="secondary">
              {t('distanceFromOffice', { distance: formatDistance(tap.distanceM) })}
            </AppText>
            <AppText
              variant="small"
              color="secondary"
            >{`${t('location.accuracy')} ${formatDistance(tap.accuracyM)}`}</AppText>
          </View>
        </View>
      </FlexRow>
      {tap.disallowed && (
        <Notice
          tone="danger"
          icon="cancel"
          title={t('disallowed')}
          message={[tap.disallowedReason && `“${tap.disallowedReason}”`, t('day.disallowedHint')]
            .filter(Boolean)
            .join('\n')}
        />
      )}
      <TapReviewActions tap={tap} />
      {isSelfieOpen && (
        <ImageViewer
          mediaKey={tap.selfieKey}
          title={`${kindLabel} · ${formatDateTime(tap.serverTime, tap.timezone)}`}
          onClose={() => setIsSelfieOpen(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  selfie: { width: 96, aspectRatio: 3 / 4, borderRadius: RADIUS.field },
  compactSelfie: { width: 72 },
  facts: { flex: 1, gap: SPACE.sm },
  disallowed: { textDecorationLine: 'line-through' },
});
