import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReminderScheduler } from '../../../ports';
import { Notice } from '../../../shared/components';
import { useFailureToast, usePermission, usePorts } from '../../../shared/hooks';
import { SPACE } from '../../../shared/theme';

/** Shown while the system blocks or delays the app's reminders. */
export function ReminderAccessNotice({
  scheduler,
}: {
  scheduler: ReminderScheduler;
}): ReactElement | null {
  const { t } = useTranslation(['reminders', 'common']);
  const { openSettings } = usePorts();
  const { access } = usePermission(scheduler);
  const showFailure = useFailureToast();
  if (access === null || access === 'granted') return null;

  const onPress =
    access === 'inexact' ? () => scheduler.openTimingSettings?.().catch(showFailure) : openSettings;
  return (
    <View style={styles.container}>
      <Notice
        tone="warning"
        title={t(`${access}.title`)}
        message={t(`${access}.message`)}
        action={onPress ? { label: t('common:openSettings'), onPress } : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACE.md },
});
