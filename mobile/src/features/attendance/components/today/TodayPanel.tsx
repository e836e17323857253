import { useNavigation } from '@react-navigation/native';
import type { ScheduleOverview } from '@tapak/core/api/attendance';
import type { Tap } from '@tapak/core/api/taps';
import type { TapState } from '@tapak/core/rules/tap';
import { getLocalDate } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  FlexRow,
  Icon,
  Panel,
  StatusPill,
  Touchable,
} from '../../../../shared/components';
import { useFormatters, useOfficeToday } from '../../../../shared/hooks';
import { TOUCH_TARGET, type Tone } from '../../../../shared/theme';
import { formatShift } from '../../services/formatShift';
import { hasSchedule } from '../../services/hasSchedule';
import { DayStatusPill } from '../DayStatusPill';
import { ShiftProgress } from './ShiftProgress';
import { TapAction } from './TapAction';
import { TapTimes } from './TapTimes';

const STATE_TONES: Record<TapState, Tone> = { not_in: 'neutral', in: 'success', out: 'primary' };

function LastTap({ tap }: { tap: Tap }): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatDate, formatDistance, formatTime } = useFormatters();
  const date = getLocalDate(Date.parse(tap.serverTime), tap.timezone);
  const time = formatTime(tap.serverTime, tap.timezone);
  const isToday = date === useOfficeToday();
  return (
    <AppText variant="caption" color="secondary" align="center">
      {t('today.lastTap', {
        time: isToday ? time : `${formatDate(date, 'short')}, ${time}`,
        distance: formatDistance(tap.distanceM),
      })}
    </AppText>
  );
}

export function TodayPanel({ overview }: { overview: ScheduleOverview }): ReactElement {
  const { today, lastTap } = overview;
  const { t } = useTranslation(['attendance', 'common']);
  const formatters = useFormatters();
  const navigation = useNavigation();
  const isExempt = today.status === 'holiday' || today.status === 'leave';
  return (
    <Panel>
      <FlexRow wrap gap="xs" justify="space-between">
        <Touchable
          accessibilityHint={t('week.title')}
          onPress={() => navigation.navigate('WeekSchedule')}
          style={styles.shift}
        >
          <FlexRow gap="xs">
            <AppText variant="small" color="secondary">
              {t('today.shift')}
            </AppText>
            <Icon name="chevron-right" color="primary" size={18} />
          </FlexRow>
          <AppText variant="subheading">
            {formatShift(today, formatters) ??
              t(hasSchedule(overview) ? 'common:dayStatus.off' : 'today.noSchedule')}
          </AppText>
        </Touchable>
        {isExempt ? (
          <DayStatusPill status={today.status} />
        ) : (
          <StatusPill label={t(`common:tapState.${today.state}`)} tone={STATE_TONES[today.state]} />
        )}
      </FlexRow>
      {(!isExempt || today.inTap) && <TapTimes day={today} />}
      {!isExempt && today.state === 'in' && today.shift && <ShiftProgress shift={today.shift} />}
      <TapAction overview={overview} />
      {lastTap && <LastTap tap={lastTap} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ shift: { minHeight: TOUCH_TARGET, justifyContent: 'center' } });
