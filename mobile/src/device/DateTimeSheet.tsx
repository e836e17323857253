import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Sheet } from '../shared/components';

interface DateTimeSheetProps {
  title: string;
  onDone(): void;
  onCancel(): void;
  children: ReactNode;
}

/** The dialog around a picker that has none of its own, as on iOS and in a browser. */
export function DateTimeSheet({
  title,
  onDone,
  onCancel,
  children,
}: DateTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <Button variant="tonal" label={t('cancel')} onPress={onCancel} />
          <Button label={t('done')} onPress={onDone} />
        </ButtonRow>
      }
    >
      {children}
    </Sheet>
  );
}
