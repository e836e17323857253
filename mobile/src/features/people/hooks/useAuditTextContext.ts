import type { AuditEntry } from '@tapak/core/api/audit';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/hooks';
import type { AuditTextContext } from '../services/auditFields';

export function useAuditTextContext({ names }: AuditEntry): AuditTextContext {
  const { t } = useTranslation(['people', 'common']);
  return { ...useFormatters(), t, names };
}
