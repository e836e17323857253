import type { DirectoryEntry } from '@tapak/core/api/people';
import { useCurrentUser } from '../../../store/hooks';

/** `Desa Sukamaju, Tanjung`: village names repeat, so the sub-district's name follows. */
export function useWorkplaceName({
  villageName,
  subdistrictName,
}: Pick<DirectoryEntry, 'villageName' | 'subdistrictName'>): string {
  const { terms, regencyName } = useCurrentUser();
  if (villageName !== null) return `${terms.village} ${villageName}, ${subdistrictName}`;
  return subdistrictName === null ? regencyName : `${terms.subdistrict} ${subdistrictName}`;
}
