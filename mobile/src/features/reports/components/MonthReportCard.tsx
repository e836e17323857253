import type { ReactElement } from 'react';

export function MonthReportCard(_props: { villageId: string }): ReactElement | null {
  return null;
}
