import type { ReportProgress } from '@tapak/core/api/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField, type SelectOption } from '../../../../shared/components';
import { usePreviousMonth, useRegionLabels } from '../../../../shared/hooks';
import { useCurrentUser } from '../../../../store/hooks';
import { useGetReportProgressQuery } from '../../services/reportEndpoints';

interface ExportRegionFieldProps {
  regionId: string;
  onChange(regionId: string): void;
}

/** Offers every region in the user's scope. */
export function ExportRegionField({ regionId, onChange }: ExportRegionFieldProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { formatRegionName, formatWorkplace } = useRegionLabels();
  const user = useCurrentUser();
  const isOwnRegion = regionId === (user.subdistrictId ?? user.regencyId);
  // The regions are the same for any month, and the Reports tab has usually loaded this one.
  const query = useGetReportProgressQuery({ month: usePreviousMonth() });

  function listOptions({ region, subdistricts, villages }: ReportProgress): SelectOption<string>[] {
    return [
      {
        value: region.id,
        label: formatRegionName(region.type, region.name),
        description: t(`common:regionType.${region.type}`),
      },
      ...subdistricts
        .filter(({ id }) => id !== region.id)
        .map(({ id, name }) => ({
          value: id,
          label: formatRegionName('subdistrict', name),
        })),
      ...villages.map(({ id, name, subdistrictName }) => ({
        value: id,
        label: formatRegionName('village', name),
        description: formatRegionName('subdistrict', subdistrictName),
      })),
    ];
  }

  return (
    <SelectField
      label={t('export.region')}
      query={query}
      options={query.currentData ? listOptions(query.currentData) : []}
      value={regionId}
      initialLabel={isOwnRegion ? formatWorkplace(user) : '…'}
      onChange={onChange}
    />
  );
}
