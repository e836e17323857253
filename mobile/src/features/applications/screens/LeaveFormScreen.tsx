import { requiresAttachment } from '@tapak/core/api/applications';
import { dateSchema } from '@tapak/core/api/fields';
import { LEAVE_TYPES, type LeaveType } from '@tapak/core/rules/day';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../../ports';
import { Panel } from '../../../shared/components';
import { DateRangeFields, FormScreen, FormSegments, useSchemaForm } from '../../../shared/forms';
import { useOfficeToday } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { AttachmentsField } from '../components/form/AttachmentsField';
import { ReasonField } from '../components/form/ReasonField';
import { UploadProgress } from '../components/form/UploadProgress';
import { WorkDayNotice } from '../components/form/WorkDayNotice';
import { useApplicationSubmission } from '../hooks/useApplicationSubmission';
import { leaveFormSchema } from '../services/formSchemas';

export function LeaveFormScreen({ route }: ScreenProps<'LeaveForm'>): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const today = useOfficeToday();
  const initialDate = dateSchema.safeParse(route.params?.date).data ?? today;
  const { submitDraft, uploadedFraction } = useApplicationSubmission('leave');
  const [isAttaching, setIsAttaching] = useState(false);
  const form = useSchemaForm({
    schema: leaveFormSchema,
    defaultValues: {
      type: 'permission' as LeaveType,
      startDate: initialDate,
      endDate: initialDate,
      reason: '',
      attachments: [] as LocalFile[],
    },
    onSubmit: submitDraft,
  });
  const { control, clearErrors } = form;
  const [type, startDate, endDate, attachments] = useWatch({
    control,
    name: ['type', 'startDate', 'endDate', 'attachments'],
  });
  const needsAttachment = requiresAttachment({ type, startDate, endDate });
  const isAttachmentMissing = needsAttachment && attachments.length === 0;

  // react-hook-form revalidates only the field that changed.
  useEffect(() => {
    if (isAttachmentMissing) return;
    clearErrors('attachments');
    clearErrors('form');
  }, [isAttachmentMissing, clearErrors]);

  return (
    <FormScreen
      form={form}
      busy={isAttaching}
      title={t('form.title')}
      submitLabel={t('form.submit')}
      footer={<UploadProgress fraction={uploadedFraction} />}
    >
      <Panel>
        <FormSegments
          control={control}
          name="type"
          label={t('fields.type')}
          options={LEAVE_TYPES.map((value) => ({ value, label: t(`common:leaveType.${value}`) }))}
        />
        <FormProvider {...form}>
          <DateRangeFields />
        </FormProvider>
        <WorkDayNotice period={{ startDate, endDate }} />
        <ReasonField control={control} name="reason" />
      </Panel>
      <AttachmentsField
        control={control}
        name="attachments"
        onBusyChange={setIsAttaching}
        required={needsAttachment}
      />
    </FormScreen>
  );
}
