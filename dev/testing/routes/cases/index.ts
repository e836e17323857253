import type { Fixture } from '../fixture';
import type { RouteCase } from '../requests';
import { listAccountCases } from './account';
import { listAdministrationCases } from './administration';
import { listCrossScopeCases } from './cross-scope';
import { listSettingsCases } from './settings';
import { listStaffCases } from './staff';
import { listSupervisionCases } from './supervision';

/**
 * The access table. Each row follows "Who sees what" in docs/security.md: when a row and the server
 * disagree, consult that page and not the route's code. A list's filter that names a record out of
 * scope may answer 200, but must then match nothing.
 */
export function listRouteCases(fixture: Fixture): RouteCase[] {
  return [
    ...listAccountCases(fixture),
    ...listStaffCases(fixture),
    ...listSupervisionCases(fixture),
    ...listAdministrationCases(fixture),
    ...listSettingsCases(fixture),
    ...listCrossScopeCases(fixture),
  ];
}
