import { MAX_PAGE_SIZE } from '@tapak/core/api/paging';
import type { Region } from '@tapak/core/api/regions';
import type { RegionType } from '@tapak/core/rules/scope';
import type { OptionSource } from '../../../shared/components';
import { useRegionLabels, useSearchText } from '../../../shared/hooks';
import { useListRegionsInfiniteQuery } from '../services/regionEndpoints';

/** The first page of the regions that match a picker's search. Without `type`, every level. */
export function useRegionOptions(type?: RegionType): {
  regions: Region[];
  source: OptionSource<string>;
  /** True when the regency has no region of `type` at all. */
  isEmpty: boolean;
} {
  const { formatRegion } = useRegionLabels();
  const search = useSearchText();
  const query = useListRegionsInfiniteQuery({
    type,
    search: search.debouncedText,
    limit: MAX_PAGE_SIZE,
  });
  const regions = query.currentData?.pages[0]?.items ?? [];
  const options = regions.map((region) => ({
    value: region.id,
    label: formatRegion(region),
    description: region.code,
  }));
  const isEmpty =
    query.currentData !== undefined && regions.length === 0 && search.debouncedText === '';
  return { regions, source: { options, query, onSearch: search.setText }, isEmpty };
}
