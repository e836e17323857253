import type { ReportRegion } from '@tapak/core/api/reports';
import { useCurrentUser } from '../../../store/hooks';

/** Returns a function that gives `Desa Sukamaju`, in the regency's own terms. */
export function useRegionTitle(): (region: Pick<ReportRegion, 'type' | 'name'>) => string {
  const { terms } = useCurrentUser();
  return ({ type, name }) => (type === 'regency' ? name : `${terms[type]} ${name}`);
}
