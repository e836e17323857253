import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  DetailRow,
  FlexRow,
  InitialsAvatar,
  MenuRow,
  Panel,
  StatusPill,
} from '../../../shared/components';
import { describePosting } from '../../../shared/i18n/describePosting';
import { SPACE, useIsCompact } from '../../../shared/theme';
import { useCurrentUser } from '../../../store/hooks';

export function IdentityPanel(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const user = useCurrentUser();
  const isCompact = useIsCompact();
  const roleLabel = t(`common:role.${user.role}`);
  return (
    <Panel divided>
      <MenuRow
        leading={<InitialsAvatar fullName={user.fullName} size={isCompact ? 40 : 60} />}
        title={user.fullName}
        subtitle={describePosting(user)}
      >
        <FlexRow wrap gap="xs" style={styles.roles}>
          {roleLabel !== user.position && <StatusPill tone="primary" label={roleLabel} />}
          {user.actingTiers.map((tier) => (
            <StatusPill
              key={tier}
              tone="warning"
              label={t('actingAs', { post: t(`common:role.${tier}`) })}
            />
          ))}
        </FlexRow>
      </MenuRow>
      <DetailRow label={t('employeeId')} value={user.employeeId} />
      {user.email !== null && <DetailRow label={t('email')} value={user.email} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ roles: { marginTop: SPACE.xs } });
