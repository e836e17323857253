import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReminderScheduler } from '../../../ports';
import { Notice } from '../../../shared/components';
import { usePermission, usePorts } from '../../../shared/hooks';
import { SPACE } from '../../../shared/theme';

/** Shown while the system denies the app's notifications. */
export function ReminderAccessNotice({
  scheduler,
}: {
  scheduler: ReminderScheduler;
}): ReactElement | null {
  const { t } = useTranslation(['reminders', 'common']);
  const { openSettings } = usePorts();
  const { access } = usePermission(scheduler);
  if (access !== 'denied') return null;
  return (
    <View style={styles.container}>
      <Notice
        tone="warning"
        title={t('blocked.title')}
        message={t('blocked.message')}
        action={
          openSettings ? { label: t('common:openSettings'), onPress: openSettings } : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACE.md },
});
