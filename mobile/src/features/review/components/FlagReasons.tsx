import type { Tap } from '@tapak/core/api/taps';
import type { TapFlag } from '@tapak/core/rules/tap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, type IconName } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';

const FLAG_ICONS: Record<TapFlag, IconName> = {
  clock_skew: 'clock-alert-outline',
  shared_device: 'account-multiple-outline',
  rooted: 'cellphone-cog',
  emulator: 'monitor-cellphone',
  signal_unreadable: 'help-circle-outline',
  selfie_reused: 'image-multiple-outline',
  coordinates_reused: 'map-marker-multiple-outline',
  outside_shift: 'calendar-clock-outline',
};

/** Each of a tap's flags in plain words. */
export function FlagReasons({ tap }: { tap: Tap }): ReactElement {
  const { t } = useTranslation('review');
  const { formatDateTime } = useFormatters();
  const deviceTime = formatDateTime(tap.deviceTime, tap.timezone);
  return (
    <>
      {tap.flags.map((flag) => (
        <Notice
          key={flag}
          tone="warning"
          icon={FLAG_ICONS[flag]}
          title={t(`flagTitle.${flag}`)}
          message={t(`flagReason.${flag}`, { deviceTime })}
        />
      ))}
    </>
  );
}
