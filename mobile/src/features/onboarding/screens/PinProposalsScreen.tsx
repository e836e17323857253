import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, CheckboxRow, PagedList, ScreenFrame } from '../../../shared/components';
import { SPACE } from '../../../shared/theme';
import { flattenPages } from '../../../store/paging';
import { ApprovePinsDialog, RejectPinsDialog } from '../components/PinDecisionDialogs';
import { PinProposalCard } from '../components/PinProposalCard';
import { useListPinProposalsInfiniteQuery } from '../services/onboardingEndpoints';
import { toggleId } from '../services/toggleId';

interface Decision {
  kind: 'approve' | 'reject';
  proposalIds: string[];
}

export function PinProposalsScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const query = useListPinProposalsInfiniteQuery();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [decision, setDecision] = useState<Decision | null>(null);
  const listedIds = flattenPages(query.currentData).map(({ id }) => id);
  // A proposal that was decided or superseded leaves the list, and so the selection.
  const proposalIds = listedIds.filter((id) => checkedIds.includes(id));
  const hasSelection = proposalIds.length > 0;
  const DecisionDialog = decision?.kind === 'reject' ? RejectPinsDialog : ApprovePinsDialog;

  const footer = listedIds.length > 0 && (
    <ButtonRow>
      <Button
        variant="danger"
        label={t('pins.reject')}
        disabled={!hasSelection}
        onPress={() => setDecision({ kind: 'reject', proposalIds })}
      />
      <Button
        label={t('pins.approve')}
        disabled={!hasSelection}
        onPress={() => setDecision({ kind: 'approve', proposalIds })}
      />
    </ButtonRow>
  );
  const header = listedIds.length > 1 && (
    <View style={styles.selectAll}>
      <CheckboxRow
        label={t('pins.selectAll', { count: listedIds.length })}
        value={proposalIds.length === listedIds.length}
        onChange={(isChecked) => setCheckedIds(isChecked ? listedIds : [])}
      />
    </View>
  );
  return (
    <ScreenFrame title={t('pins.title')} scroll={false} footer={footer}>
      <PagedList
        query={query}
        getKey={({ id }) => id}
        header={header}
        renderItem={(proposal) => (
          <PinProposalCard
            proposal={proposal}
            isSelected={checkedIds.includes(proposal.id)}
            onToggle={() => setCheckedIds(toggleId(checkedIds, proposal.id))}
          />
        )}
        empty={{
          icon: 'map-marker-plus-outline',
          title: t('pins.emptyTitle'),
          message: t('pins.emptyMessage'),
        }}
      />
      {decision && (
        <DecisionDialog proposalIds={decision.proposalIds} onClose={() => setDecision(null)} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ selectAll: { paddingHorizontal: SPACE.lg } });
