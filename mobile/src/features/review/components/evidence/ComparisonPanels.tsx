import { useNavigation } from '@react-navigation/native';
import type { PersonTap, TapEvidence } from '@tapak/core/api/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, FlexRow, Panel } from '../../../../shared/components';
import type { StackNavigation } from '../../../../shared/navigation/routeTypes';
import { SelfieFigure } from './SelfieFigure';

interface ComparisonProps {
  evidence: TapEvidence;
  onEnlarge(item: PersonTap): void;
}

/** The tap's selfie beside that of each other person who used the phone. */
export function SharedDevicePanel({ evidence, onEnlarge }: ComparisonProps): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useNavigation<StackNavigation>();
  const { sharedDeviceTaps } = evidence;
  return (
    <Panel title={t('evidence.sameDevice')}>
      {sharedDeviceTaps.map((other) => (
        <FlexRow key={other.tap.id} equal align="flex-start">
          <SelfieFigure showName item={evidence} onPress={() => onEnlarge(evidence)} />
          <SelfieFigure
            showName
            item={other}
            onPress={() => navigation.push('TapEvidence', { tapId: other.tap.id })}
          />
        </FlexRow>
      ))}
      {sharedDeviceTaps.length === 0 && (
        <AppText variant="small" color="secondary">
          {t('evidence.otherUserOutOfScope')}
        </AppText>
      )}
    </Panel>
  );
}

export function EarlierSelfiesPanel({ evidence, onEnlarge }: ComparisonProps): ReactElement {
  const { t } = useTranslation('review');
  return (
    <Panel title={t('evidence.earlierSelfies')}>
      <FlexRow gap="sm" align="flex-start">
        {evidence.earlierTaps.map((item) => (
          <View key={item.tap.id} style={styles.earlierSelfie}>
            <SelfieFigure item={item} onPress={() => onEnlarge(item)} />
          </View>
        ))}
      </FlexRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  earlierSelfie: { flex: 1, maxWidth: '33%' },
});
