import type { DayRecord } from '@tapak/core/api/attendance';
import { listCorrectableParts } from '@tapak/core/rules/correctable-parts';
import { EXCUSE_PARTS, type ExcusePart } from '@tapak/core/rules/day';
import { getMonth } from '@tapak/core/time';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../../ports';
import { Notice, Panel, QueryView, ScreenFrame } from '../../../shared/components';
import { FormScreen, FormSegments, useSchemaForm } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { DayCard } from '../../attendance/components/history/DayCard';
import { useGetMonthHistoryQuery } from '../../attendance/services/attendanceEndpoints';
import { CORRECTION_ICON } from '../components/applicationIcons';
import { AttachmentsField } from '../components/form/AttachmentsField';
import { ReasonField } from '../components/form/ReasonField';
import { UploadProgress } from '../components/form/UploadProgress';
import { useApplicationSubmission } from '../hooks/useApplicationSubmission';
import { correctionFormSchema } from '../services/formSchemas';

interface CorrectionFormProps {
  day: DayRecord;
  parts: ExcusePart[];
  defaultPart: ExcusePart;
}

function CorrectionForm({ day, parts, defaultPart }: CorrectionFormProps): ReactElement {
  const { t } = useTranslation('applications');
  const { submitDraft, uploadedFraction } = useApplicationSubmission('correction');
  const [isAttaching, setIsAttaching] = useState(false);
  const form = useSchemaForm({
    schema: correctionFormSchema,
    defaultValues: {
      date: day.date,
      part: defaultPart,
      reason: '',
      attachments: [] as LocalFile[],
    },
    onSubmit: submitDraft,
  });
  const { control } = form;
  const part = useWatch({ control, name: 'part' });
  const options = EXCUSE_PARTS.filter((value) => parts.includes(value)).map((value) => ({
    value,
    label: t(`corrections.part.${value}`),
  }));

  return (
    <FormScreen
      form={form}
      busy={isAttaching}
      title={t('corrections.title')}
      submitLabel={t('form.submit')}
      footer={<UploadProgress fraction={uploadedFraction} />}
    >
      <DayCard day={day} />
      <Panel>
        {options.length > 1 && (
          <FormSegments control={control} name="part" label={t('fields.part')} options={options} />
        )}
        <Notice icon={CORRECTION_ICON} message={t(`corrections.effect.${part}`)} />
        <ReasonField control={control} name="reason" />
      </Panel>
      <AttachmentsField control={control} name="attachments" onBusyChange={setIsAttaching} />
    </FormScreen>
  );
}

export function CorrectionFormScreen({ route }: ScreenProps<'CorrectionForm'>): ReactElement {
  const { t } = useTranslation('applications');
  const query = useGetMonthHistoryQuery({ month: getMonth(route.params.date) });
  const history = query.currentData;
  const day = history?.days.find(({ date }) => date === route.params.date);
  const parts = day && !history?.final ? listCorrectableParts(day) : [];
  const defaultPart = parts.find((part) => part === route.params.part) ?? parts[0];

  if (day && defaultPart)
    return <CorrectionForm day={day} parts={parts} defaultPart={defaultPart} />;
  return (
    <ScreenFrame title={t('corrections.title')}>
      {day && <DayCard day={day} />}
      <QueryView query={query} skeletonHeights={[72, 240, 120]}>
        {({ final }) => (
          <Notice message={t(final ? 'corrections.monthFinal' : 'corrections.notNeeded')} />
        )}
      </QueryView>
    </ScreenFrame>
  );
}
