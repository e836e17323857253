import { skipToken } from '@reduxjs/toolkit/query';
import {
  newRegionSchema,
  regionChangeSchema,
  type RegionChange,
  type RegionDetail,
} from '@tapak/core/api/regions';
import type { RegionType } from '@tapak/core/rules/scope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Panel } from '../../../shared/components';
import {
  FormFallback,
  FormScreen,
  FormText,
  useCloseSavedForm,
  useSchemaForm,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { LockedField } from '../components/LockedField';
import { FormRegion } from '../components/RegionField';
import { RegionLinks } from '../components/RegionLinks';
import {
  useCreateRegionMutation,
  useGetRegionQuery,
  useUpdateRegionMutation,
} from '../services/regionEndpoints';

const EXAMPLE_CODES: Record<RegionType, string> = {
  regency: '35.24',
  subdistrict: '35.24.01',
  village: '35.24.01.2001',
};

interface RegionFormProps {
  type: RegionType;
  parentId: string | null;
  /** Undefined for a new region. */
  region?: RegionDetail;
}

function RegionForm({ type, parentId, region }: RegionFormProps): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const closeSavedForm = useCloseSavedForm();
  const [createRegion] = useCreateRegionMutation();
  const [updateRegion] = useUpdateRegionMutation();
  const schema: z.ZodType<RegionChange> = region ? regionChangeSchema : newRegionSchema;
  const form = useSchemaForm({
    schema,
    defaultValues: {
      type,
      parentId,
      name: region?.name ?? '',
      code: region?.code ?? null,
      address: region?.address ?? null,
      signerName: region?.signerName ?? null,
      signerTitle: region?.signerTitle ?? null,
      signerNip: region?.signerNip ?? null,
    },
    async onSubmit(values) {
      if (region) await updateRegion({ ...values, id: region.id }).unwrap();
      else await createRegion(newRegionSchema.parse(values)).unwrap();
      closeSavedForm();
    },
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={
        region?.name ?? t(type === 'village' ? 'region.add.village' : 'region.add.subdistrict')
      }
      subtitle={region && t(`common:regionType.${type}`)}
    >
      <Panel>
        <FormText
          control={control}
          name="name"
          label={t('field.name')}
          hint={t(`region.nameHint.${type}`)}
          autoCapitalize="words"
        />
        {region?.hasCountedDays && (
          <LockedField
            label={t('common:regionType.subdistrict')}
            value={region.parentName ?? ''}
            hint={t('fixedByAttendance')}
          />
        )}
        {type === 'village' && !region?.hasCountedDays && (
          <FormRegion
            control={control}
            name="parentId"
            type="subdistrict"
            label={t('common:regionType.subdistrict')}
          />
        )}
        <FormText
          optional
          control={control}
          name="code"
          label={t('region.code')}
          hint={
            region?.code && type !== 'village'
              ? t('region.codeChangeHint')
              : t('region.codeHint', { example: EXAMPLE_CODES[type] })
          }
          keyboardType="numeric"
        />
        <FormText
          optional
          control={control}
          name="address"
          label={t('region.address')}
          hint={t('region.addressHint')}
        />
      </Panel>
      {type !== 'village' && (
        <Panel title={t('region.signer')}>
          <FormText
            optional
            control={control}
            name="signerName"
            label={t('region.signerName')}
            autoCapitalize="words"
          />
          <FormText
            optional
            control={control}
            name="signerTitle"
            label={t('region.signerTitle')}
            hint={t(`region.signerTitleHint.${type}`)}
          />
          <FormText
            optional
            control={control}
            name="signerNip"
            label="NIP"
            keyboardType="number-pad"
          />
        </Panel>
      )}
      {region && <RegionLinks region={region} />}
    </FormScreen>
  );
}

export function RegionFormScreen({ route }: ScreenProps<'RegionForm'>): ReactElement {
  const { t } = useTranslation('setup');
  const { regionId, type, parentId = null } = route.params ?? {};
  const query = useGetRegionQuery(regionId ?? skipToken);
  const region = query.currentData;
  if (!regionId)
    return <RegionForm type={type === 'subdistrict' ? type : 'village'} parentId={parentId} />;
  if (!region) return <FormFallback title={t('field.region')} query={query} />;
  return (
    <RegionForm key={region.id} type={region.type} parentId={region.parentId} region={region} />
  );
}
