import type { PinProposal } from '@tapak/core/api/onboarding';
import { formatCoordinateText, roundCoordinates } from '@tapak/core/coordinate-text';
import { computeDistanceM } from '@tapak/core/rules/geofence';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  CheckboxRow,
  FlexRow,
  IconButton,
  Panel,
  Sheet,
  StatusPill,
} from '../../../shared/components';
import { useFormatters, usePorts } from '../../../shared/hooks';
import { SPACE } from '../../../shared/theme';
import { ProposedPinView } from './ProposedPinView';

interface PinProposalCardProps {
  proposal: PinProposal;
  isSelected: boolean;
  onToggle(): void;
}

function MovePill({ proposal }: { proposal: PinProposal }): ReactElement {
  const { t } = useTranslation('onboarding');
  const { formatDistance } = useFormatters();
  if (!proposal.office) return <StatusPill tone="primary" label={t('pins.firstPin')} />;
  const distanceM = computeDistanceM(proposal, proposal.office);
  return (
    <StatusPill
      tone={distanceM > proposal.office.radiusM ? 'warning' : 'primary'}
      label={t('pins.moves', { distance: formatDistance(distanceM) })}
    />
  );
}

export function PinProposalCard({
  proposal,
  isSelected,
  onToggle,
}: PinProposalCardProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { formatDateTime, formatDistance } = useFormatters();
  const { OfficeMap } = usePorts();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const { villageName } = proposal;
  return (
    <Panel style={styles.card}>
      <FlexRow>
        <View style={styles.checkbox}>
          <CheckboxRow
            label={villageName}
            hint={proposal.subdistrictName}
            value={isSelected}
            onChange={onToggle}
          />
        </View>
        {OfficeMap && (
          <IconButton
            icon="map-outline"
            label={t('pins.showMap', { village: villageName })}
            onPress={() => setIsMapOpen(true)}
          />
        )}
      </FlexRow>
      <FlexRow wrap gap="sm">
        <MovePill proposal={proposal} />
        <StatusPill
          label={t('pins.accuracy', { distance: formatDistance(Math.ceil(proposal.accuracyM)) })}
        />
        {proposal.flags.map((flag) => (
          <StatusPill key={flag} tone="danger" label={t(`pins.flag.${flag}`)} />
        ))}
      </FlexRow>
      <View>
        <AppText selectable variant="small" weight="medium">
          {formatCoordinateText(roundCoordinates(proposal))}
        </AppText>
        <AppText
          variant="small"
          color="secondary"
        >{`${proposal.proposerName} · ${formatDateTime(proposal.createdAt)}`}</AppText>
      </View>
      {isMapOpen && (
        <Sheet title={villageName} onClose={() => setIsMapOpen(false)}>
          <ProposedPinView fix={proposal} />
        </Sheet>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingTop: SPACE.sm },
  checkbox: { flex: 1 },
});
