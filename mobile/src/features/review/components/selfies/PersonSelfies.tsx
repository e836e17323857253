import { useNavigation } from '@react-navigation/native';
import type { PersonTap } from '@tapak/core/api/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  FlexRow,
  IconBadge,
  Panel,
  PrivateImage,
  Touchable,
} from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { RADIUS, SPACE } from '../../../../shared/theme';
import { getReviewState, REVIEW_BADGES } from '../../services/reviewState';

function SelfieTile({ item, aspectRatio }: { item: PersonTap; aspectRatio: number }): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { tap, fullName } = item;
  const state = getReviewState(item);
  const time = formatTime(tap.serverTime, tap.timezone);
  const label = t('selfieOf', { name: fullName, time: `${t(`tapKind.${tap.kind}`)} ${time}` });
  return (
    <Touchable
      aria-label={state ? `${label}, ${t(`state.${state}`)}` : label}
      onPress={() => navigation.navigate('TapEvidence', { tapId: tap.id })}
      style={styles.tile}
    >
      <PrivateImage
        thumbnail
        mediaKey={tap.selfieKey}
        label=""
        style={[styles.selfie, { aspectRatio }]}
      />
      {state && (
        <View style={styles.badge}>
          <IconBadge {...REVIEW_BADGES[state]} size={28} />
        </View>
      )}
      <AppText
        variant="caption"
        color="secondary"
        align="center"
        style={tap.disallowed && styles.disallowed}
      >
        {time}
      </AppText>
    </Touchable>
  );
}

/** One person's in-selfie and out-selfie, side by side. */
export function PersonSelfies({ taps }: { taps: [PersonTap, ...PersonTap[]] }): ReactElement {
  const { t } = useTranslation('review');
  const states = new Set(taps.flatMap((item) => getReviewState(item) ?? []));
  return (
    <Panel style={styles.card}>
      <FlexRow equal gap="xs" align="flex-start">
        {taps.map((item) => (
          <SelfieTile key={item.tap.id} item={item} aspectRatio={taps.length === 1 ? 1 : 0.6} />
        ))}
      </FlexRow>
      <AppText variant="small" weight="bold" align="center">
        {taps[0].fullName}
      </AppText>
      {[...states].map((state) => (
        <AppText
          key={state}
          variant="caption"
          weight="semibold"
          color={REVIEW_BADGES[state].tone}
          align="center"
        >
          {t(`state.${state}`)}
        </AppText>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: SPACE.sm },
  tile: { gap: SPACE.xs },
  selfie: { borderRadius: RADIUS.pill },
  badge: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
  disallowed: { textDecorationLine: 'line-through' },
});
