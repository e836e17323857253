import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MenuRow, Panel } from '../../../shared/components';
import { SPACE } from '../../../shared/theme';

const TOPICS = [
  { key: 'recorded', icon: 'clipboard-text-outline' },
  { key: 'location', icon: 'map-marker-outline' },
  { key: 'viewers', icon: 'eye-outline' },
  { key: 'retention', icon: 'archive-lock-outline' },
  { key: 'thirdParties', icon: 'earth' },
] as const;

export function PrivacyTopics(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Panel divided>
      {TOPICS.map(({ key, icon }) => (
        <MenuRow
          key={key}
          icon={icon}
          title={t(`privacy.${key}.title`)}
          subtitle={t(`privacy.${key}.text`)}
          style={styles.topic}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  topic: { alignItems: 'flex-start', paddingVertical: SPACE.lg },
});
