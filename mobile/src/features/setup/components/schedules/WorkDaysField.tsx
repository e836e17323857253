import type { ScheduleTerms } from '@tapak/core/rules/shift';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, FieldFrame, FlexRow, Touchable } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { ISO_WEEKDAYS } from '../../../../shared/i18n/formatters';
import { RADIUS, SPACE, TOUCH_TARGET, usePalette } from '../../../../shared/theme';

/** The `workDays` of the enclosing `FormProvider`. A day that is switched off loses its `dayHours`. */
export function WorkDaysField(): ReactElement {
  const { t } = useTranslation('setup');
  const { formatWeekday } = useFormatters();
  const palette = usePalette();
  const { control } = useFormContext<ScheduleTerms>();
  const { field, fieldState } = useController({ control, name: 'workDays' });
  const dayHours = useController({ control, name: 'dayHours' }).field;

  function toggleWeekday(weekday: number): void {
    if (!field.value.includes(weekday)) return field.onChange([...field.value, weekday].sort());
    const { [weekday]: removedHours, ...otherDayHours } = dayHours.value;
    field.onChange(field.value.filter((workDay) => workDay !== weekday));
    dayHours.onChange(otherDayHours);
  }

  function renderWeekday(weekday: number): ReactElement {
    const isWorkDay = field.value.includes(weekday);
    const colors = isWorkDay
      ? { backgroundColor: palette.primary, borderColor: palette.primary }
      : { borderColor: palette.outline };
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-checked={isWorkDay}
        aria-label={formatWeekday(weekday)}
        onPress={() => toggleWeekday(weekday)}
        style={[styles.weekday, colors]}
      >
        <AppText variant="small" weight="semibold" color={isWorkDay ? 'onPrimary' : 'text'}>
          {formatWeekday(weekday, 'short')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <FieldFrame label={t('schedule.workDays')} error={fieldState.error?.message}>
      <FlexRow wrap gap="sm" role="group" aria-label={t('schedule.workDays')}>
        {ISO_WEEKDAYS.map(renderWeekday)}
      </FlexRow>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  weekday: {
    minWidth: 52,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
