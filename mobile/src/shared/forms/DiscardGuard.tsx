import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../components';
import { usePorts } from '../hooks';

/** Asks before the screen is left while `hasUnsavedInput` is true. */
export function DiscardGuard({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ports = usePorts();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));
  useEffect(
    () => (hasUnsavedInput ? ports.preventUnload?.() : undefined),
    [hasUnsavedInput, ports],
  );

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      destructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
