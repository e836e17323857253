import type { TapEvidence } from '@tapak/core/api/review';
import type { ReviewAction } from '@tapak/core/rules/review';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../../shared/components';
import { useReviewTapMutation } from '../../services/reviewEndpoints';
import { ReviewDialog } from '../ReviewDialog';

const ACTION_BUTTONS = [
  { action: 'disallowed', variant: 'danger' },
  { action: 'restored', variant: 'tonal' },
  { action: 'checked', variant: 'primary' },
] as const;

export function TapDecisionButtons({
  evidence: { tap, fullName, allowedActions },
}: {
  evidence: TapEvidence;
}): ReactElement {
  const { t } = useTranslation('review');
  const [reviewTap] = useReviewTapMutation();
  const [selectedAction, setSelectedAction] = useState<ReviewAction | null>(null);
  const buttons = ACTION_BUTTONS.filter(({ action }) => allowedActions.includes(action));

  function describeEffect(action: ReviewAction): string {
    if (action === 'disallowed') return t(`effect.disallowed.${tap.kind}`, { name: fullName });
    return t(`effect.${action}`, { name: fullName });
  }

  return (
    <>
      <ButtonRow>
        {buttons.map(({ action, variant }) => (
          <Button
            key={action}
            variant={variant}
            label={t(`action.${action}.label`)}
            onPress={() => setSelectedAction(action)}
          />
        ))}
      </ButtonRow>
      {selectedAction && (
        <ReviewDialog
          action={selectedAction}
          message={describeEffect(selectedAction)}
          onSubmit={(note) => reviewTap({ tapId: tap.id, action: selectedAction, note }).unwrap()}
          onClose={() => setSelectedAction(null)}
        />
      )}
    </>
  );
}
