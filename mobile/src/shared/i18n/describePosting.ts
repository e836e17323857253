import type { CurrentUser } from '@tapak/core/api/auth';

function getWorkplaceName({
  terms,
  villageName,
  subdistrictName,
  regencyName,
}: CurrentUser): string {
  if (villageName !== null) return `${terms.village} ${villageName}`;
  return subdistrictName === null ? regencyName : `${terms.subdistrict} ${subdistrictName}`;
}

/** `Kaur Keuangan · Desa Sukamaju` */
export function describePosting(user: CurrentUser): string {
  return `${user.position} · ${getWorkplaceName(user)}`;
}
