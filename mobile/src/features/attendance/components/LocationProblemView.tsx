import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MessageView, Panel, type IconName } from '../../../shared/components';
import { usePorts } from '../../../shared/hooks';
import type { LocationProblem } from '../hooks/useLocationReading';

const PROBLEM_ICONS: Record<LocationProblem, IconName> = {
  denied: 'map-marker-off-outline',
  approximate: 'map-marker-radius-outline',
  services_off: 'crosshairs-off',
  unavailable: 'crosshairs-question',
};

interface LocationProblemViewProps {
  problem: LocationProblem;
  onRetry(): void;
}

export function LocationProblemView({ problem, onRetry }: LocationProblemViewProps): ReactElement {
  const { t } = useTranslation(['attendance', 'common']);
  const { openSettings } = usePorts();
  const retryAction = {
    label: t('location.checkAgain'),
    icon: 'crosshairs-gps',
    onPress: onRetry,
  } as const;
  const needsSettings =
    openSettings !== null && (problem === 'denied' || problem === 'approximate');
  return (
    <Panel>
      <MessageView
        icon={PROBLEM_ICONS[problem]}
        tone="warning"
        title={t(`location.problem.${problem}.title`)}
        message={t(`location.problem.${problem}.message`)}
        action={
          needsSettings
            ? { label: t('common:openSettings'), icon: 'cog-outline', onPress: openSettings }
            : retryAction
        }
      >
        {needsSettings && <Button variant="text" {...retryAction} />}
      </MessageView>
    </Panel>
  );
}
