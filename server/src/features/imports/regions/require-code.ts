import { parseRegionCode, type RegionCode } from '@tapak/core/region-code';
import { RowError } from '../report';

// A BPS sub-district has 3 digits where Kemendagri's has 2, and the third is nearly always 0.
const BPS_CODE = /^(\d{7}|\d{6}0\d{3}|\d\d\.\d\d\.\d{3}(\.\d{3})?)$/;

/** Undoes what a spreadsheet does to a code that it takes for a number. */
function restoreCode(text: string): string {
  if (/^\d\d[.,]\d\d?$/.test(text)) return text.replace(',', '.').padEnd(5, '0');
  if (/^(\d([., ]\d{3}){3}|\d{3}[., ]\d{3})$/.test(text)) return text.replace(/\D/g, '');
  return text
    .replace(/^(\d{4,})[.,]0+$/, '$1')
    .replace(/[ .-]+/g, '.')
    .replace(/\.$/, '');
}

export function requireRegionCode(value: string): RegionCode {
  const code = parseRegionCode(value) ?? parseRegionCode(restoreCode(value));
  if (!code) throw new RowError(BPS_CODE.test(value) ? 'bps_code' : 'invalid_code', { value });
  return code;
}
