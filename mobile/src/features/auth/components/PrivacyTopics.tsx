import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, FlexRow, IconBadge, Panel } from '../../../shared/components';
import { StyleSheet } from 'react-native';

const TOPICS = [
  { key: 'recorded', icon: 'clipboard-text-outline' },
  { key: 'location', icon: 'map-marker-outline' },
  { key: 'viewers', icon: 'eye-outline' },
  { key: 'retention', icon: 'archive-lock-outline' },
  { key: 'thirdParties', icon: 'earth' },
] as const;

export function PrivacyTopics(): ReactElement[] {
  const { t } = useTranslation('auth');
  return TOPICS.map(({ key, icon }) => (
    <Panel key={key}>
      <FlexRow>
        <IconBadge icon={icon} />
        <AppText role="heading" aria-level={2} weight="bold" style={styles.title}>
          {t(`privacy.${key}.title`)}
        </AppText>
      </FlexRow>
      <AppText color="secondary">{t(`privacy.${key}.text`)}</AppText>
    </Panel>
  ));
}

const styles = StyleSheet.create({ title: { flex: 1 } });
