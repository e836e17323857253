import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  DeskColumns,
  FlexColumn,
  MenuRow,
  Panel,
  ScreenFrame,
} from '../../../shared/components';
import { usePorts } from '../../../shared/hooks';
import { useStoreDispatch } from '../../../store/hooks';
import { rootApi } from '../../../store/rootApi';
import { NotificationToggle } from '../../notifications/components/NotificationToggle';
import { ProposePinCard } from '../../onboarding/components/ProposePinCard';
import { PersonnelSection } from '../../people/components/PersonnelSection';
import { DisplaySettings } from '../components/DisplaySettings';
import { IdentityPanel } from '../components/IdentityPanel';
import { SignOutButton } from '../components/SignOutButton';

/** The Profile tab. */
export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const { appVersion } = usePorts();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  return (
    <ScreenFrame
      title={t('common:tabs.Profile')}
      width="wide"
      onRefresh={() => dispatch(rootApi.util.invalidateTags(['CurrentUser', 'Personnel']))}
    >
      <DeskColumns>
        <FlexColumn>
          <IdentityPanel />
          <PersonnelSection />
          <ProposePinCard />
        </FlexColumn>
        <FlexColumn>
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
          <SignOutButton />
          {appVersion !== null && (
            <AppText variant="caption" color="secondary" align="center">
              {t('version', { version: appVersion })}
            </AppText>
          )}
        </FlexColumn>
      </DeskColumns>
    </ScreenFrame>
  );
}
