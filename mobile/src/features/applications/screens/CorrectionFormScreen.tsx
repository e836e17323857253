import { EXCUSE_PARTS } from '@tapak/core/rules/day';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../../ports';
import { Notice, Panel } from '../../../shared/components';
import { FormDate, FormScreen, FormSegments, useSchemaForm } from '../../../shared/forms';
import { useToday } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { AttachmentsField } from '../components/form/AttachmentsField';
import { ReasonField } from '../components/form/ReasonField';
import { UploadProgress } from '../components/form/UploadProgress';
import { useApplicationSubmission } from '../hooks/useApplicationSubmission';
import { correctionFormSchema } from '../services/formSchemas';

export function CorrectionFormScreen({ route }: ScreenProps<'CorrectionForm'>): ReactElement {
  const { t } = useTranslation('applications');
  const today = useToday();
  const { submitDraft, uploadedFraction } = useApplicationSubmission('correction');
  const form = useSchemaForm({
    schema: correctionFormSchema,
    defaultValues: {
      date: route.params.date,
      part: route.params.part ?? 'day',
      reason: '',
      attachments: [] as LocalFile[],
    },
    onSubmit: submitDraft,
  });
  const { control } = form;
  const part = useWatch({ control, name: 'part' });

  return (
    <FormScreen
      form={form}
      title={t('corrections.title')}
      submitLabel={t('form.submit')}
      footer={<UploadProgress fraction={uploadedFraction} />}
    >
      <Panel>
        <FormDate control={control} name="date" label={t('fields.date')} maxDate={today} />
        <FormSegments
          control={control}
          name="part"
          label={t('fields.part')}
          hint={t(`corrections.partHint.${part}`)}
          options={EXCUSE_PARTS.map((value) => ({ value, label: t(`corrections.part.${value}`) }))}
        />
        <ReasonField control={control} name="reason" />
      </Panel>
      <AttachmentsField control={control} name="attachments" />
      <Notice message={t('corrections.explanation')} />
    </FormScreen>
  );
}
