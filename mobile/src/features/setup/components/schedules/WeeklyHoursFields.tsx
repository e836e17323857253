import { isOvernight, type Hours, type WeeklyHours } from '@tapak/core/rules/shift';
import { Fragment, useState, type ReactElement } from 'react';
import { useController, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  DateTimeField,
  Divider,
  FlexRow,
  IconButton,
  OptionSheet,
} from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';

interface HoursRowProps {
  /** The accessible name of the pair of fields. */
  label: string;
  hours: Hours;
  endTimeError: string | undefined;
  allowsOvernight: boolean;
  onChange(hours: Hours): void;
}

function HoursRow({
  label,
  hours,
  endTimeError,
  allowsOvernight,
  onChange,
}: HoursRowProps): ReactElement {
  const { t } = useTranslation('setup');
  return (
    <FlexRow equal align="flex-start" role="group" aria-label={label}>
      <DateTimeField
        mode="time"
        label={t('hours.startTime')}
        value={hours.startTime}
        onChange={(startTime) => onChange({ ...hours, startTime })}
      />
      <DateTimeField
        mode="time"
        label={t('hours.endTime')}
        hint={allowsOvernight && isOvernight(hours) ? t('hours.nextDay') : undefined}
        error={endTimeError}
        value={hours.endTime}
        onChange={(endTime) => onChange({ ...hours, endTime })}
      />
    </FlexRow>
  );
}

interface WeeklyHoursFieldsProps {
  /** The weekdays that can have hours of their own. */
  weekdays: readonly number[];
  allowsOvernight: boolean;
}

/** The `startTime`, `endTime` and `dayHours` of the enclosing `FormProvider`. */
export function WeeklyHoursFields({
  weekdays,
  allowsOvernight,
}: WeeklyHoursFieldsProps): ReactElement {
  const { t } = useTranslation('setup');
  const { formatWeekday } = useFormatters();
  const { control } = useFormContext<WeeklyHours>();
  const { errors } = useFormState({ control });
  const startTime = useController({ control, name: 'startTime' }).field;
  const endTime = useController({ control, name: 'endTime' }).field;
  const dayHours = useController({ control, name: 'dayHours' }).field;
  const [isChoosingWeekday, setIsChoosingWeekday] = useState(false);
  const usualHours = { startTime: startTime.value, endTime: endTime.value };
  const usualWeekdays = weekdays.filter((weekday) => !dayHours.value[weekday]);

  function setUsualHours(hours: Hours): void {
    startTime.onChange(hours.startTime);
    endTime.onChange(hours.endTime);
  }

  function renderWeekday(weekday: number): ReactElement | null {
    const { [weekday]: hours, ...otherDayHours } = dayHours.value;
    if (!hours) return null;
    const day = formatWeekday(weekday);
    return (
      <Fragment key={weekday}>
        <Divider />
        <FlexRow justify="space-between">
          <AppText weight="semibold">{day}</AppText>
          <IconButton
            icon="close"
            color="secondary"
            label={t('hours.removeDay', { day })}
            onPress={() => dayHours.onChange(otherDayHours)}
          />
        </FlexRow>
        <HoursRow
          label={day}
          hours={hours}
          endTimeError={errors.dayHours?.[weekday]?.endTime?.message}
          allowsOvernight={allowsOvernight}
          onChange={(newHours) => dayHours.onChange({ ...otherDayHours, [weekday]: newHours })}
        />
      </Fragment>
    );
  }

  return (
    <>
      <HoursRow
        label={t('field.hours')}
        hours={usualHours}
        endTimeError={errors.endTime?.message}
        allowsOvernight={allowsOvernight}
        onChange={setUsualHours}
      />
      {weekdays.map(renderWeekday)}
      {usualWeekdays.length > 0 && (
        <Button
          variant="tonal"
          size="small"
          icon="plus"
          label={t('hours.addDay')}
          onPress={() => setIsChoosingWeekday(true)}
        />
      )}
      {isChoosingWeekday && (
        <OptionSheet
          title={t('hours.addDay')}
          value={null}
          options={usualWeekdays.map((weekday) => ({
            value: String(weekday),
            label: formatWeekday(weekday),
          }))}
          onClose={() => setIsChoosingWeekday(false)}
          onSelect={(option) => {
            dayHours.onChange({ ...dayHours.value, [option.value]: usualHours });
            setIsChoosingWeekday(false);
          }}
        />
      )}
    </>
  );
}
