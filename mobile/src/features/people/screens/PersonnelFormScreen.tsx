import { GENDERS, personnelChangeSchema, type Person } from '@tapak/core/api/people';
import { listSuggestedPositions } from '@tapak/core/rules/positions';
import { isVillageRole } from '@tapak/core/rules/posting-terms';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../shared/components';
import {
  FormDate,
  FormScreen,
  FormSelect,
  FormText,
  useCloseSavedForm,
  useSchemaForm,
} from '../../../shared/forms';
import { useOfficeToday } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { useCurrentUser } from '../../../store/hooks';
import { FormSuggestedText } from '../components/FormSuggestedText';
import { PersonLoader } from '../components/PersonLoader';
import { useUpdatePersonnelMutation } from '../services/peopleEndpoints';
import { pickChangedFields } from '../services/pickChangedFields';

// The register is kept in Indonesian, whatever the language of the app.
const RELIGIONS = ['Islam', 'Kristen', 'Katolik', 'Hindu', 'Buddha', 'Konghucu', 'Kepercayaan'];
const EDUCATION_LEVELS = ['SD', 'SMP', 'SMA/SMK', 'D1/D2', 'D3', 'D4/S1', 'S2', 'S3'];

function PersonnelForm({ person }: { person: Person }): ReactElement {
  const { id: userId, fullName, position, personnel } = person;
  const { t } = useTranslation('people');
  const { terms } = useCurrentUser();
  const closeSavedForm = useCloseSavedForm();
  const today = useOfficeToday();
  const [updatePersonnel] = useUpdatePersonnelMutation();
  const [defaultValues] = useState({ ...personnel, fullName, position });
  const form = useSchemaForm({
    schema: personnelChangeSchema,
    defaultValues,
    onSubmit: async (values) => {
      await updatePersonnel({ ...pickChangedFields(values, defaultValues), userId }).unwrap();
      closeSavedForm();
    },
  });

  type FieldName = keyof typeof defaultValues;
  function bindField(name: FieldName): {
    control: typeof form.control;
    name: FieldName;
    label: string;
  } {
    return { control: form.control, name, label: t(`fields.${name}`) };
  }

  return (
    <FormScreen form={form} title={t('record.edit')} subtitle={fullName}>
      <Panel title={t('record.identity')}>
        <FormText {...bindField('fullName')} autoCapitalize="words" autoComplete="off" />
        <FormText
          optional
          {...bindField('nik')}
          keyboardType="number-pad"
          hint={t('record.nikHint')}
        />
        <FormText optional {...bindField('nipd')} autoCapitalize="characters" autoCorrect={false} />
        <FormText
          optional
          {...bindField('nip')}
          keyboardType="number-pad"
          hint={t('record.nipHint')}
        />
        <FormText optional {...bindField('birthPlace')} autoCapitalize="words" />
        <FormDate optional {...bindField('birthDate')} maxDate={today} />
        <FormSuggestedText optional {...bindField('education')} suggestions={EDUCATION_LEVELS} />
        <FormSelect
          optional
          {...bindField('gender')}
          options={GENDERS.map((value) => ({ value, label: t(`gender.${value}`) }))}
        />
        <FormSuggestedText optional {...bindField('religion')} suggestions={RELIGIONS} />
      </Panel>
      <Panel title={t('record.service')}>
        {person.active && (
          <FormSuggestedText
            {...bindField('position')}
            autoCapitalize="words"
            suggestions={isVillageRole(person.role) ? listSuggestedPositions(terms) : []}
          />
        )}
        <FormText optional {...bindField('rank')} />
        <FormText optional {...bindField('appointmentNumber')} autoCorrect={false} />
        <FormDate optional {...bindField('appointmentDate')} hint={t('record.appointmentHint')} />
        <FormText optional {...bindField('dismissalNumber')} autoCorrect={false} />
        <FormDate optional {...bindField('dismissalDate')} hint={t('record.dismissalHint')} />
        <FormText optional multiline {...bindField('notes')} characterLimit={500} />
      </Panel>
      <Panel title={t('record.contact')}>
        <FormText optional {...bindField('phone')} keyboardType="phone-pad" autoComplete="off" />
        <FormText optional multiline {...bindField('address')} autoComplete="off" />
      </Panel>
    </FormScreen>
  );
}

export function PersonnelFormScreen({ route }: ScreenProps<'PersonnelForm'>): ReactElement {
  const { t } = useTranslation('people');
  return (
    <PersonLoader userId={route.params.userId} title={t('record.edit')}>
      {(person) => <PersonnelForm key={person.id} person={person} />}
    </PersonLoader>
  );
}
