import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ConfirmDialog,
  MenuRow,
  Panel,
  ScreenFrame,
} from '../../../shared/components';
import { usePorts } from '../../../shared/hooks';
import { useStoreDispatch } from '../../../store/hooks';
import { rootApi } from '../../../store/rootApi';
import { useSignOut } from '../../auth/hooks/useSignOut';
import { NotificationToggle } from '../../notifications/components/NotificationToggle';
import { ProposePinCard } from '../../onboarding/components/ProposePinCard';
import { PersonnelSection } from '../../people/components/PersonnelSection';
import { DisplaySettings } from '../components/DisplaySettings';
import { IdentityPanel } from '../components/IdentityPanel';

/** The Profile tab. */
export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const { appVersion } = usePorts();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const signOut = useSignOut();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <ScreenFrame
      title={t('common:tabs.Profile')}
      onRefresh={() => dispatch(rootApi.util.invalidateTags(['CurrentUser', 'Personnel']))}
    >
      <IdentityPanel />
      <PersonnelSection />
      <ProposePinCard />
      <Panel divided>
        <NotificationToggle />
        <MenuRow
          icon="lock-outline"
          title={t('auth:password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <MenuRow
          icon="shield-account-outline"
          title={t('auth:privacy.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </Panel>
      <DisplaySettings />
      <Button
        variant="danger"
        icon="logout"
        label={t('auth:signOut')}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      {appVersion !== null && (
        <AppText variant="caption" color="secondary" align="center">
          {t('version', { version: appVersion })}
        </AppText>
      )}
      {isConfirmingSignOut && (
        <ConfirmDialog
          destructive
          title={t('signOutTitle')}
          message={t('signOutMessage')}
          confirmLabel={t('auth:signOut')}
          onConfirm={signOut}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </ScreenFrame>
  );
}
