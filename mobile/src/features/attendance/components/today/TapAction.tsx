import { useNavigation } from '@react-navigation/native';
import type { ScheduleOverview } from '@tapak/core/api/attendance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../../shared/components';
import { usePorts } from '../../../../shared/hooks';
import { NoOfficeNotice, PhoneRequiredNotice } from '../tapUnavailableNotices';

/** The button for the next tap, or the reason why there is none. */
export function TapAction({
  overview: { today, office },
}: {
  overview: ScheduleOverview;
}): ReactElement {
  const { t } = useTranslation(['attendance', 'common']);
  const navigation = useNavigation();
  const { integrity, camera } = usePorts();

  if (today.holidayName !== null) {
    return (
      <Notice icon="calendar-star" title={today.holidayName} message={t('today.holidayHint')} />
    );
  }
  if (today.leaveType !== null) {
    return (
      <Notice
        icon="file-check-outline"
        title={t(`common:leaveType.${today.leaveType}`)}
        message={t('today.leaveHint')}
      />
    );
  }
  if (today.state === 'out') return <Notice tone="success" title={t('today.complete')} />;
  if (!office) return <NoOfficeNotice />;
  if (!integrity || !camera) return <PhoneRequiredNotice />;

  const kind = today.state === 'in' ? 'out' : 'in';
  return (
    <Button
      size="large"
      variant={today.shift ? 'primary' : 'tonal'}
      icon={kind === 'in' ? 'map-marker-check' : 'logout'}
      label={t(`common:tapKind.${kind}`)}
      onPress={() => navigation.navigate('TapCapture', { kind })}
    />
  );
}
