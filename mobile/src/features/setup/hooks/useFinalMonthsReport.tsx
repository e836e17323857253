import type { SkippedMonths } from '@tapak/core/api/regions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, showToast } from '../../../shared/components';
import { FinalMonthsNotice } from '../components/FinalMonthsNotice';

interface FinalMonthsReport {
  reportResult(title: string, result: SkippedMonths): void;
  /** Non-null while the user has yet to acknowledge the final months. */
  reportSheet: ReactElement | null;
}

/** Confirms a region-wide change: by a toast, or by a sheet that names the final months skipped. */
export function useFinalMonthsReport(onDone: () => void): FinalMonthsReport {
  const { t } = useTranslation();
  const [report, setReport] = useState<(SkippedMonths & { title: string }) | null>(null);
  return {
    reportResult(title, { finalMonths }) {
      if (finalMonths.length > 0) return setReport({ title, finalMonths });
      showToast(title);
      onDone();
    },
    reportSheet: report && (
      <Sheet
        title={report.title}
        onClose={onDone}
        footer={<Button label={t('done')} onPress={onDone} />}
      >
        <FinalMonthsNotice finalMonths={report.finalMonths} />
      </Sheet>
    ),
  };
}
