import type { DirectoryEntry } from '@tapak/core/api/people';
import { describePosting } from '../../../shared/i18n/describePosting';
import { useCurrentUser } from '../../../store/hooks';

type NamedPosting = Pick<DirectoryEntry, 'position' | 'villageName' | 'subdistrictName'>;

/** Formats anyone's position and workplace in the words of the signed-in user's regency. */
export function usePostingFormatter(): (posting: NamedPosting) => string {
  const user = useCurrentUser();
  return ({ position, villageName, subdistrictName }) =>
    describePosting({ ...user, position, villageName, subdistrictName });
}
