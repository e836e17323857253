import { skipToken } from '@reduxjs/toolkit/query';
import type { RegionType } from '@tapak/core/rules/scope';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField, type PickerOptions } from '../../../shared/components';
import type { FormFieldProps } from '../../../shared/forms';
import { useRegionLabels } from '../../../shared/hooks';
import { useCurrentUser } from '../../../store/hooks';
import { useRegionOptions } from '../hooks/useRegionOptions';
import { useGetRegionQuery } from '../services/regionEndpoints';

interface RegionFieldProps extends PickerOptions {
  /** Without it, a region of any level can be chosen. */
  type?: RegionType;
  value: string | null;
  onChange(regionId: string): void;
}

/** The Administrator's picker of a region, with a search on the server. */
export function RegionField({ type, ...selectProps }: RegionFieldProps): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const { formatRegion } = useRegionLabels();
  const { source, isEmpty } = useRegionOptions(type);
  const isRegency = useCurrentUser().regencyId === selectProps.value;
  const fallbackLabel = isRegency ? t('common:wholeRegency') : '…';
  const selectedRegion = useGetRegionQuery(selectProps.value || skipToken).currentData;
  return (
    <SelectField
      {...selectProps}
      {...source}
      hint={isEmpty ? t('region.noOptions') : selectProps.hint}
      initialLabel={selectedRegion ? formatRegion(selectedRegion) : fallbackLabel}
    />
  );
}

interface FormRegionProps extends RegionFieldProps {
  /** Called after the user has chosen a different region. */
  onValueChange?(): void;
}

export function FormRegion<Values extends FieldValues, Output>({
  control,
  name,
  onValueChange,
  ...fieldProps
}: FormFieldProps<Values, Output, FormRegionProps>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <RegionField
      {...fieldProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(regionId) => {
        field.onChange(regionId);
        if (regionId !== field.value) onValueChange?.();
      }}
    />
  );
}
