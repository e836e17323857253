import { useNavigation } from '@react-navigation/native';
import type { IsoMonth } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FlexRow, IconButton } from '../../../shared/components';
import { useIsDesk, useIsCompact } from '../../../shared/theme';
import { useCurrentUser } from '../../../store/hooks';
import { InboxButton } from '../../notifications/components/InboxButton';

interface DashboardActionsProps {
  /** Undefined on the Dashboard tab, which shows the user's own region. */
  regionId: string | undefined;
  month: IsoMonth;
}

export function DashboardActions({ regionId, month }: DashboardActionsProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isDesk = useIsDesk();
  const isCompact = useIsCompact();
  const isTab = regionId === undefined;
  // Village staff have the inbox on Home.
  const hasInbox = isTab && user.villageId === null;
  // Beside a Back or inbox button, a phone has no room for the label.
  const hasExportLabel = isDesk || (isTab && !hasInbox && !isCompact);
  const exportProps = {
    variant: 'hero',
    icon: 'tray-arrow-down',
    label: t('export'),
    onPress: () => navigation.navigate('Export', { regionId, month }),
  } as const;
  return (
    <FlexRow gap="xs">
      {hasExportLabel ? <Button size="small" {...exportProps} /> : <IconButton {...exportProps} />}
      {hasInbox && <InboxButton />}
    </FlexRow>
  );
}
