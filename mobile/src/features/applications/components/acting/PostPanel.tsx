import { useNavigation } from '@react-navigation/native';
import type { VillageTerms } from '@tapak/core/api/acting-approvers';
import { getPendingTier } from '@tapak/core/rules/application-state';
import { canNameActingApprover } from '@tapak/core/rules/approvers';
import type { Tier } from '@tapak/core/rules/scope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, InitialsAvatar, MenuRow, Notice, Panel } from '../../../../shared/components';
import { useCurrentUser } from '../../../../store/hooks';
import { useListApplicationsInfiniteQuery } from '../../services/applicationEndpoints';
import { ActingTermRow } from './ActingTermRow';

interface PostPanelProps {
  village: VillageTerms;
  tier: Tier;
}

/** One post: its holder, its acting terms and the applications that wait for one. */
export function PostPanel({
  village: { villageId, staff, items },
  tier,
}: PostPanelProps): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const navigation = useNavigation();
  const canName = canNameActingApprover(useCurrentUser().role, tier);
  const post = t(`common:role.${tier}`);
  const holder = staff.find((member) => member.role === tier);
  const terms = items.filter((term) => term.tier === tier);

  const { currentData } = useListApplicationsInfiniteQuery({ villageId, status: 'pending' });
  const blockedNames = (currentData?.pages[0]?.items ?? [])
    .filter(({ blocked, status }) => blocked && getPendingTier(status) === tier)
    .map((application) => application.applicantName);

  return (
    <Panel title={post}>
      <MenuRow
        icon="account-off-outline"
        tone="neutral"
        leading={holder && <InitialsAvatar fullName={holder.fullName} />}
        title={holder?.fullName ?? t('acting.vacant')}
        subtitle={t(holder ? 'acting.holder' : 'acting.noHolder')}
        style={styles.holder}
      />
      {terms.map((term) => (
        <ActingTermRow key={term.id} term={term} canEnd={canName} />
      ))}
      {blockedNames.length > 0 && (
        <Notice
          tone="warning"
          title={t('acting.blocked', { count: blockedNames.length })}
          message={t('acting.blockedHint', { names: [...new Set(blockedNames)].join(', ') })}
        />
      )}
      {canName && (
        <Button
          variant={blockedNames.length > 0 ? 'primary' : 'tonal'}
          icon="account-plus-outline"
          label={t('acting.name')}
          accessibilityLabel={t('acting.nameFor', { post })}
          onPress={() => navigation.navigate('ActingTermForm', { villageId, tier })}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ holder: { paddingVertical: 0 } });
