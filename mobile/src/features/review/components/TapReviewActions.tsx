import { useNavigation } from '@react-navigation/native';
import type { Tap } from '@tapak/core/api/taps';
import { hasRole, SUPERVISOR_ROLES } from '@tapak/core/rules/scope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../../shared/components';
import { useCurrentUser } from '../../../store/hooks';
import { FlagReasons } from './FlagReasons';

/** In Day Detail, at the foot of a tap's card: its flags, and a supervisor's link to review it. */
export function TapReviewActions({ tap }: { tap: Tap }): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <>
      <FlagReasons tap={tap} />
      {tap.flags.length > 0 && !tap.disallowed && (
        <AppText variant="caption" color="secondary">
          {t('flagsAndPay')}
        </AppText>
      )}
      {user.id !== tap.userId && hasRole(user, SUPERVISOR_ROLES) && (
        <Button
          variant="tonal"
          icon="shield-check-outline"
          label={t('evidence.title')}
          onPress={() => navigation.navigate('TapEvidence', { tapId: tap.id })}
        />
      )}
    </>
  );
}
