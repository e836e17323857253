import type { SkippedMonths } from '@tapak/core/api/regions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, postToast } from '../../../shared/components';
import { FinalMonthsNotice } from '../components/FinalMonthsNotice';

interface ChangeConfirmation {
  showConfirmation(title: string, result: SkippedMonths): void;
  /** Non-null while the user has yet to acknowledge the final months. */
  finalMonthsSheet: ReactElement | null;
}

/** Confirms a region-wide change: by a toast, or by a sheet that names the final months skipped. */
export function useChangeConfirmation(onDone: () => void): ChangeConfirmation {
  const { t } = useTranslation();
  const [result, setResult] = useState<(SkippedMonths & { title: string }) | null>(null);
  return {
    showConfirmation(title, { finalMonths }) {
      if (finalMonths.length > 0) return setResult({ title, finalMonths });
      postToast(title);
      onDone();
    },
    finalMonthsSheet: result && (
      <Sheet
        title={result.title}
        onClose={onDone}
        footer={<Button label={t('done')} onPress={onDone} />}
      >
        <FinalMonthsNotice finalMonths={result.finalMonths} />
      </Sheet>
    ),
  };
}
