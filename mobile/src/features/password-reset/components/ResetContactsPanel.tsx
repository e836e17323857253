import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Divider, MenuRow, Panel } from '../../../shared/components';

interface ResetContactsPanelProps {
  title: string;
  children?: ReactNode;
}

/** Says whom to ask for a temporary password. */
export function ResetContactsPanel({ title, children }: ResetContactsPanelProps): ReactElement {
  const { t } = useTranslation('passwordReset');
  return (
    <Panel title={title}>
      {children}
      <AppText variant="small" color="secondary">
        {t('contacts.message')}
      </AppText>
      <MenuRow
        icon="account-tie-outline"
        title={t('contacts.village')}
        subtitle={t('contacts.villageScope')}
        style={styles.contact}
      />
      <Divider />
      <MenuRow
        icon="shield-account-outline"
        title={t('contacts.admin')}
        subtitle={t('contacts.adminScope')}
        style={styles.contact}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  contact: { paddingVertical: 0 },
});
