import { radiusSchema } from '@tapak/core/api/offices';
import type { RegionDetail } from '@tapak/core/api/regions';
import { formatCoordinateText, roundCoordinates } from '@tapak/core/coordinate-text';
import { MAX_RADIUS_M, MIN_RADIUS_M, type Coordinates } from '@tapak/core/rules/geofence';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Panel } from '../../../shared/components';
import {
  FormDate,
  FormFallback,
  FormNumber,
  FormScreen,
  FormSegments,
  FormText,
  useCloseSavedForm,
  useSchemaForm,
} from '../../../shared/forms';
import { useFormatters, useRegionLabels, useOfficeToday } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { LockedField } from '../components/LockedField';
import { CurrentPositionSheet } from '../components/offices/CurrentPositionSheet';
import { PinPreview } from '../components/offices/PinPreview';
import { useCreateOfficeMutation, useUpdateOfficeMutation } from '../services/officeEndpoints';
import { officeFormSchema, pinTextSchema } from '../services/officeFormSchema';
import { useGetRegencySettingsQuery } from '../services/regencyEndpoints';
import { useGetRegionQuery } from '../services/regionEndpoints';
import { TIME_ZONE_OPTIONS } from '../services/timeZoneOptions';

interface OfficeFormProps {
  village: RegionDetail;
  defaultRadiusM: number;
}

function OfficeForm({ village, defaultRadiusM }: OfficeFormProps): ReactElement {
  const { t } = useTranslation('setup');
  const { formatRegion } = useRegionLabels();
  const { formatDate } = useFormatters();
  const today = useOfficeToday();
  const closeSavedForm = useCloseSavedForm();
  const [createOffice] = useCreateOfficeMutation();
  const [updateOffice] = useUpdateOfficeMutation();
  const [isLocating, setIsLocating] = useState(false);
  const { office } = village;
  const savedPinText = office ? formatCoordinateText(roundCoordinates(office)) : '';
  const form = useSchemaForm({
    schema: officeFormSchema,
    defaultValues: {
      pin: savedPinText,
      radiusM: office?.radiusM ?? defaultRadiusM,
      timezone: village.timezone,
      startsOn: office?.startsOn ?? null,
    },
    async onSubmit({ pin, ...values }) {
      // The field shows a rounded pin, which must not replace the stored one unless it was edited.
      const movedPin = formatCoordinateText(pin) === savedPinText ? undefined : pin;
      if (office) await updateOffice({ ...values, ...movedPin, id: office.id }).unwrap();
      else await createOffice({ ...values, ...pin, villageId: village.id }).unwrap();
      closeSavedForm();
    },
  });
  const { control } = form;
  const [pinText, typedRadiusM] = useWatch({ control, name: ['pin', 'radiusM'] });
  const pin = pinTextSchema.safeParse(pinText).data;
  const radiusM = radiusSchema.safeParse(typedRadiusM).data ?? defaultRadiusM;

  function movePin(coordinates: Coordinates): void {
    form.setValue('pin', formatCoordinateText(roundCoordinates(coordinates)), {
      shouldDirty: true,
      shouldValidate: true,
    });
    setIsLocating(false);
  }

  return (
    <FormScreen form={form} title={t('office.title')} subtitle={formatRegion(village)}>
      <Panel title={t('office.pin')}>
        <FormText
          control={control}
          name="pin"
          label={t('office.coordinates')}
          hint={t('office.coordinatesHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Button
          variant="tonal"
          icon="crosshairs-gps"
          label={t('office.useMyPosition')}
          onPress={() => setIsLocating(true)}
        />
        {pin && <PinPreview geofence={{ ...pin, radiusM }} savedPin={office} onMovePin={movePin} />}
        <FormNumber
          control={control}
          name="radiusM"
          label={t('office.radius')}
          hint={t('office.radiusHint', { min: MIN_RADIUS_M, max: MAX_RADIUS_M })}
          keypad="integer"
          trailing="m"
        />
      </Panel>
      <Panel>
        <FormSegments
          control={control}
          name="timezone"
          label={t('office.timezone')}
          options={TIME_ZONE_OPTIONS}
        />
        {village.hasCountedDays && office?.startsOn ? (
          <LockedField
            label={t('office.startsOn')}
            value={formatDate(office.startsOn)}
            hint={t('fixedByAttendance')}
          />
        ) : (
          <FormDate
            optional
            control={control}
            name="startsOn"
            label={t('office.startsOn')}
            placeholder={t('office.status.not_started')}
            hint={t('office.startsOnHint')}
            minDate={today}
          />
        )}
      </Panel>
      {isLocating && (
        <CurrentPositionSheet onConfirm={movePin} onClose={() => setIsLocating(false)} />
      )}
    </FormScreen>
  );
}

export function OfficeFormScreen({ route }: ScreenProps<'OfficeForm'>): ReactElement {
  const { t } = useTranslation('setup');
  const villageQuery = useGetRegionQuery(route.params.villageId);
  const settingsQuery = useGetRegencySettingsQuery();
  const village = villageQuery.currentData;
  const settings = settingsQuery.currentData;
  if (!village || !settings)
    return (
      <FormFallback title={t('office.title')} query={village ? settingsQuery : villageQuery} />
    );
  return <OfficeForm key={village.id} village={village} defaultRadiusM={settings.defaultRadiusM} />;
}
