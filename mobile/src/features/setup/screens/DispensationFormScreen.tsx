import {
  dispensationCoverageSchema,
  MAX_DISPENSATION_REASON_LENGTH,
  newDispensationSchema,
} from '@tapak/core/api/dispensations';
import { EXCUSE_PARTS, type ExcusePart } from '@tapak/core/rules/day';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../shared/components';
import {
  DateRangeFields,
  FormScreen,
  FormSegments,
  FormText,
  useSchemaForm,
} from '../../../shared/forms';
import { useOfficeToday } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { CoveragePreview } from '../components/dispensations/CoveragePreview';
import { FormRegion } from '../components/RegionField';
import { useChangeConfirmation } from '../hooks/useChangeConfirmation';
import { useCreateDispensationMutation } from '../services/dispensationEndpoints';

export function DispensationFormScreen({
  navigation,
}: ScreenProps<'DispensationForm'>): ReactElement {
  const { t } = useTranslation('setup');
  const today = useOfficeToday();
  const { showConfirmation, finalMonthsSheet } = useChangeConfirmation(navigation.goBack);
  const [createDispensation] = useCreateDispensationMutation();
  const form = useSchemaForm({
    schema: newDispensationSchema,
    defaultValues: {
      regionId: null as string | null,
      startDate: today,
      endDate: today,
      part: 'day' as ExcusePart,
      reason: '',
    },
    async onSubmit(values) {
      showConfirmation(t('dispensation.granted'), await createDispensation(values).unwrap());
    },
  });
  const { control } = form;
  const part = useWatch({ control, name: 'part' });
  const coverage = dispensationCoverageSchema.safeParse(useWatch({ control })).data;
  return (
    <FormScreen form={form} title={t('dispensation.add')} submitLabel={t('dispensation.grant')}>
      <Panel>
        <FormRegion control={control} name="regionId" label={t('field.region')} />
        <FormProvider {...form}>
          <DateRangeFields />
        </FormProvider>
        <FormSegments
          control={control}
          name="part"
          label={t('dispensation.part')}
          hint={t(`dispensation.partHint.${part}`)}
          options={EXCUSE_PARTS.map((value) => ({
            value,
            label: t(`dispensation.partOption.${value}`),
          }))}
        />
      </Panel>
      {coverage && <CoveragePreview coverage={coverage} />}
      <Panel>
        <FormText
          multiline
          control={control}
          name="reason"
          label={t('dispensation.reason')}
          hint={t('dispensation.reasonHint')}
          characterLimit={MAX_DISPENSATION_REASON_LENGTH}
        />
      </Panel>
      {finalMonthsSheet}
    </FormScreen>
  );
}
