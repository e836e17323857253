import type { Person } from '@tapak/core/api/people';
import { userChangeSchema, type UserChange } from '@tapak/core/api/users';
import { normalizeTerms } from '@tapak/core/rules/posting-terms';
import { useState, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice, Panel } from '../../../shared/components';
import { FormDate, FormScreen, useCloseSavedForm, useSchemaForm } from '../../../shared/forms';
import { useOfficeToday } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { PostingFields } from '../components/accounts/PostingFields';
import { PostingTimeline } from '../components/person/PostingTimeline';
import { PersonLoader } from '../components/PersonLoader';
import { useReactivateUserMutation, useUpdateUserMutation } from '../services/peopleEndpoints';
import { pickChangedFields } from '../services/pickChangedFields';

function PostingForm({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const closeSavedForm = useCloseSavedForm();
  const today = useOfficeToday();
  const [updateUser] = useUpdateUserMutation();
  const [reactivateUser] = useReactivateUserMutation();
  const [isReactivation] = useState(!person.active);
  const [defaultValues] = useState({
    ...normalizeTerms(person),
    effectiveFrom: null as string | null,
  });
  const plannedPostings = person.postings.filter((posting) => posting.state === 'planned');

  async function savePosting(values: UserChange): Promise<void> {
    // A dated change or a transfer is saved as shown. Otherwise only the edited fields are sent,
    // because the others would override a change that is planned for tomorrow.
    const isComplete = values.effectiveFrom || values.villageId !== defaultValues.villageId;
    const change = isComplete ? values : pickChangedFields(values, defaultValues);
    const submitChange = isReactivation ? reactivateUser : updateUser;
    await submitChange({ ...change, userId: person.id }).unwrap();
    closeSavedForm();
  }

  const form = useSchemaForm({ schema: userChangeSchema, defaultValues, onSubmit: savePosting });
  const { villageId, scheduleId, effectiveFrom } = useWatch({ control: form.control });
  const isTransfer = defaultValues.villageId !== null && villageId !== defaultValues.villageId;
  const changesToday =
    effectiveFrom === today && (isTransfer || scheduleId !== defaultValues.scheduleId);

  return (
    <FormProvider {...form}>
      <FormScreen
        form={form}
        title={t(isReactivation ? 'reactivation.action' : 'posting.title')}
        subtitle={person.fullName}
        submitLabel={t(isReactivation ? 'reactivation.action' : 'common:save')}
      >
        {isReactivation && <Notice message={t('reactivation.message')} />}
        {plannedPostings.length > 0 && (
          <Panel title={t('fields.plannedPostings')}>
            <PostingTimeline postings={plannedPostings} />
          </Panel>
        )}
        <Panel>
          <PostingFields />
          {!isReactivation && (
            <FormDate
              optional
              control={form.control}
              name="effectiveFrom"
              label={t('fields.effectiveFrom')}
              hint={t('posting.effectiveFromHint')}
              minDate={today}
            />
          )}
        </Panel>
        {changesToday && <Notice tone="warning" message={t('posting.sameDayEffect')} />}
        {isTransfer && <Notice icon="swap-horizontal" message={t('posting.transferEffect')} />}
      </FormScreen>
    </FormProvider>
  );
}

export function PostingFormScreen({ route }: ScreenProps<'PostingForm'>): ReactElement {
  const { t } = useTranslation('people');
  return (
    <PersonLoader userId={route.params.userId} title={t('posting.title')}>
      {(person) => <PostingForm key={person.id} person={person} />}
    </PersonLoader>
  );
}
