import { officeStartSchema } from '@tapak/core/api/onboarding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, postToast } from '../../../shared/components';
import { FormDate, FormFailure, useSchemaForm } from '../../../shared/forms';
import { useOfficeToday } from '../../../shared/hooks';
import { useCurrentUser } from '../../../store/hooks';
import { FormRegion } from '../../setup/components/RegionField';
import { useStartOfficesMutation } from '../services/onboardingEndpoints';

export function StartDateSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { regencyId } = useCurrentUser();
  const today = useOfficeToday();
  const [startOffices] = useStartOfficesMutation();
  const form = useSchemaForm({
    schema: officeStartSchema,
    defaultValues: { regionId: regencyId, startsOn: null as string | null },
    async onSubmit(values) {
      const { villageCount } = await startOffices(values).unwrap();
      if (villageCount === 0) postToast(t('start.noOffices'), { tone: 'warning' });
      else postToast(t('start.saved', { count: villageCount }));
      onClose();
    },
  });
  return (
    <Sheet
      title={t('action.startAll')}
      onClose={onClose}
      footer={<Button label={t('common:save')} loading={form.isSubmitting} onPress={form.submit} />}
    >
      <FormRegion
        control={form.control}
        name="regionId"
        label={t('start.region')}
        hint={t('start.regionHint')}
      />
      <FormDate
        control={form.control}
        name="startsOn"
        label={t('start.date')}
        hint={t('start.dateHint')}
        minDate={today}
      />
      <FormFailure control={form.control} />
    </Sheet>
  );
}
