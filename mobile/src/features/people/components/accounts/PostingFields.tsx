import {
  getPostTitle,
  inferRoleFromPosition,
  listSuggestedPositions,
} from '@tapak/core/rules/positions';
import { isVillageRole, type PostingTerms } from '@tapak/core/rules/posting-terms';
import { ROLES } from '@tapak/core/rules/scope';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/components';
import { FormSelect } from '../../../../shared/forms';
import { useCurrentUser } from '../../../../store/hooks';
import { FormRegion } from '../../../setup/components/RegionField';
import { FormSuggestedText } from '../FormSuggestedText';
import { PostingScheduleField } from './PostingScheduleField';

/** The inputs of `PostingTerms`. It must be inside the form's `FormProvider`. */
export function PostingFields(): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { terms } = useCurrentUser();
  const { control, getValues, setValue } = useFormContext<PostingTerms>();
  const [role, position, villageId] = useWatch({
    control,
    name: ['role', 'position', 'villageId'],
  });
  const impliedRole = inferRoleFromPosition(position, terms);

  function suggestPosition(): void {
    if (!['', terms.head, terms.secretary].includes(position)) return;
    const title = getPostTitle(getValues('role'), terms);
    setValue('position', title, { shouldValidate: title !== '' });
  }

  return (
    <>
      <FormSelect
        control={control}
        name="role"
        label={t('fields.role')}
        options={ROLES.map((value) => ({
          value,
          label: t(`common:role.${value}`),
          description: t(`roleDescription.${value}`),
        }))}
        onValueChange={suggestPosition}
      />
      <FormSuggestedText
        control={control}
        name="position"
        label={t('fields.position')}
        autoCapitalize="words"
        suggestions={isVillageRole(role) ? listSuggestedPositions(terms) : []}
      />
      {role === 'official' && impliedRole !== 'official' && (
        <Notice
          tone="warning"
          message={t('posting.roleMismatch')}
          action={{
            label: t('posting.useRole', { role: t(`common:role.${impliedRole}`) }),
            onPress: () => setValue('role', impliedRole, { shouldDirty: true }),
          }}
        />
      )}
      {role === 'monitor' && (
        <FormRegion
          control={control}
          name="subdistrictId"
          type="subdistrict"
          label={t('fields.subdistrictId')}
        />
      )}
      {isVillageRole(role) && (
        <FormRegion
          control={control}
          name="villageId"
          type="village"
          label={t('fields.villageId')}
          onValueChange={() => setValue('scheduleId', null)}
        />
      )}
      {isVillageRole(role) && villageId !== null && <PostingScheduleField villageId={villageId} />}
    </>
  );
}
