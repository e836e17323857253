import type { ReviewAction } from '@tapak/core/rules/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, postToast } from '../../../shared/components';

interface ReviewDialogProps {
  action: ReviewAction;
  /** States the action's effect on attendance and pay. */
  message: string;
  onSubmit(note: string): Promise<unknown>;
  onClose(): void;
}

export function ReviewDialog({
  action,
  message,
  onSubmit,
  onClose,
}: ReviewDialogProps): ReactElement {
  const { t } = useTranslation('review');
  return (
    <ConfirmDialog
      title={t(`action.${action}.title`)}
      message={message}
      confirmLabel={t(`action.${action}.confirm`)}
      destructive={action === 'disallowed'}
      comment={{ label: t(`action.${action}.note`), required: true }}
      onConfirm={async (note) => {
        await onSubmit(note);
        postToast(t(`action.${action}.done`));
      }}
      onClose={onClose}
    />
  );
}
