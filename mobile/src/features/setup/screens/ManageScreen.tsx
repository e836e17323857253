import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DeskColumns,
  FlexColumn,
  MenuRow,
  Panel,
  ScreenFrame,
  type IconName,
} from '../../../shared/components';
import type { RouteName } from '../../../shared/navigation/routeTypes';
import type { Tone } from '../../../shared/theme';
import { useCurrentUser } from '../../../store/hooks';

const MANAGE_SECTIONS = {
  rollout: {
    tone: 'success',
    links: [
      { route: 'Readiness', icon: 'clipboard-check-outline' },
      { route: 'Import', icon: 'file-upload-outline' },
    ],
  },
  regions: {
    tone: 'primary',
    links: [
      { route: 'Subdistricts', icon: 'map-outline' },
      { route: 'Villages', icon: 'home-group' },
      { route: 'Offices', icon: 'office-building-marker-outline' },
      { route: 'PinProposals', icon: 'map-marker-check-outline' },
    ],
  },
  people: {
    tone: 'primary',
    links: [
      { route: 'Users', icon: 'account-multiple-outline' },
      { route: 'SignInSlips', icon: 'printer-outline' },
      { route: 'ActingApprovers', icon: 'account-switch-outline' },
    ],
  },
  workingTime: {
    tone: 'warning',
    links: [
      { route: 'Schedules', icon: 'clock-outline' },
      { route: 'SpecialHours', icon: 'clock-star-four-points-outline' },
      { route: 'Holidays', icon: 'calendar-star-outline' },
      { route: 'Dispensations', icon: 'hand-heart-outline' },
      { route: 'DeductionRules', icon: 'percent-outline' },
    ],
  },
  regency: {
    tone: 'neutral',
    links: [
      { route: 'RegencySettings', icon: 'cog-outline' },
      { route: 'AuditTrail', icon: 'history' },
      { route: 'SystemStatus', icon: 'server-outline' },
    ],
  },
} as const satisfies Record<string, { tone: Tone; links: { route: RouteName; icon: IconName }[] }>;

function ManageSection({ name }: { name: keyof typeof MANAGE_SECTIONS }): ReactElement {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const { tone, links } = MANAGE_SECTIONS[name];
  return (
    <Panel divided title={t(`menuSection.${name}`)}>
      {links.map(({ route, icon }) => (
        <MenuRow
          key={route}
          icon={icon}
          tone={tone}
          title={t(`menu.${route}.title`)}
          subtitle={t(`menu.${route}.hint`)}
          onPress={() => navigation.dispatch(CommonActions.navigate(route))}
        />
      ))}
    </Panel>
  );
}

/** The Administrator's Manage tab. */
export function ManageScreen(): ReactElement {
  const { t } = useTranslation();
  const { regencyName } = useCurrentUser();
  return (
    <ScreenFrame title={t('tabs.Manage')} hero={{ eyebrow: regencyName }} width="wide">
      <DeskColumns>
        <FlexColumn>
          <ManageSection name="rollout" />
          <ManageSection name="regions" />
          <ManageSection name="people" />
        </FlexColumn>
        <FlexColumn>
          <ManageSection name="workingTime" />
          <ManageSection name="regency" />
        </FlexColumn>
      </DeskColumns>
    </ScreenFrame>
  );
}
