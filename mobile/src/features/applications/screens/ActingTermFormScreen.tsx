import { newActingTermSchema, type VillageTerms } from '@tapak/core/api/acting-approvers';
import type { Tier } from '@tapak/core/rules/scope';
import type { IsoDate } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice, Panel } from '../../../shared/components';
import {
  DateRangeFields,
  FormFallback,
  FormScreen,
  FormSelect,
  useCloseSavedForm,
  useSchemaForm,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { useCreateActingTermMutation, useGetVillageTermsQuery } from '../services/actingEndpoints';

function ActingTermForm({ village, tier }: { village: VillageTerms; tier: Tier }): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const closeSavedForm = useCloseSavedForm();
  const [createActingTerm] = useCreateActingTermMutation();
  const { villageId, villageName, staff, today } = village;
  const form = useSchemaForm({
    schema: newActingTermSchema,
    defaultValues: {
      villageId,
      tier,
      userId: null as string | null,
      startDate: today,
      endDate: null as IsoDate | null,
    },
    async onSubmit(term) {
      await createActingTerm(term).unwrap();
      closeSavedForm(t('acting.named'));
    },
  });
  const candidates = staff
    .filter((member) => member.role !== tier)
    .map((member) => ({ value: member.id, label: member.fullName, description: member.position }));

  return (
    <FormScreen
      form={form}
      title={t('acting.name')}
      subtitle={`${t(`common:role.${tier}`)} · ${villageName}`}
    >
      <Panel>
        <FormSelect
          control={form.control}
          name="userId"
          label={t('acting.appointee')}
          options={candidates}
        />
        <FormProvider {...form}>
          <DateRangeFields minDate={today} />
        </FormProvider>
      </Panel>
      <Notice message={t('acting.formHint')} />
    </FormScreen>
  );
}

export function ActingTermFormScreen({ route }: ScreenProps<'ActingTermForm'>): ReactElement {
  const { t } = useTranslation('applications');
  const query = useGetVillageTermsQuery(route.params.villageId);
  if (query.currentData)
    return <ActingTermForm village={query.currentData} tier={route.params.tier} />;
  return <FormFallback title={t('acting.name')} query={query} />;
}
