import type { SecurityEvent } from '@tapak/core/api/review';
import { findCheckRefusal } from '@tapak/core/rules/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, FlexColumn, Panel } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import { useCurrentUser } from '../../../store/hooks';
import { ReviewEntry } from './ReviewEntry';
import { ReviewStatePill } from './ReviewStatePill';

export function SecurityEventCard({
  event,
  onCheck,
}: {
  event: SecurityEvent;
  onCheck(): void;
}): ReactElement {
  const { t } = useTranslation('review');
  const user = useCurrentUser();
  const { formatDateTime } = useFormatters();
  const { userId, review, timezone, mockApps } = event;
  const canCheck = findCheckRefusal(user, { userId, needsCheck: review === null }) === null;
  return (
    <Panel
      title={formatDateTime(event.at, timezone)}
      trailing={!review && !canCheck && <ReviewStatePill state="unchecked" />}
    >
      <FlexColumn gap="xs">
        <AppText variant="small">{t(`mock.source.${event.source}`)}</AppText>
        {event.mocked && (
          <AppText variant="small" color="secondary">
            {t('mock.mockedFix')}
          </AppText>
        )}
        {mockApps.length > 0 && (
          <AppText variant="small" color="secondary" selectable>
            {t('mock.apps', { apps: mockApps.join(', ') })}
          </AppText>
        )}
      </FlexColumn>
      {review && <ReviewEntry review={review} timezone={timezone} />}
      {canCheck && (
        <Button variant="tonal" icon="check" label={t('action.checked.label')} onPress={onCheck} />
      )}
    </Panel>
  );
}
