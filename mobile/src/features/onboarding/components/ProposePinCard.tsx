import { useNavigation } from '@react-navigation/native';
import { hasRole, TIERS } from '@tapak/core/rules/scope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../shared/components';
import { useFormatters, usePorts } from '../../../shared/hooks';
import { useCurrentUser } from '../../../store/hooks';
import { useGetLatestPinProposalQuery } from '../services/onboardingEndpoints';

const STATUS_TONES = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  superseded: 'primary',
} as const;

/** Renders nothing for a user, or on a platform, that cannot propose a pin. */
export function ProposePinCard(): ReactElement | null {
  const { t } = useTranslation('onboarding');
  const { formatDateTime } = useFormatters();
  const { integrity } = usePorts();
  const navigation = useNavigation();
  const canPropose = hasRole(useCurrentUser(), TIERS) && integrity !== null;
  const proposal = useGetLatestPinProposalQuery(undefined, { skip: !canPropose }).data?.proposal;
  if (!canPropose) return null;

  const subtitle =
    proposal && proposal.status !== 'superseded'
      ? t(`propose.status.${proposal.status}`, {
          date: formatDateTime(proposal.createdAt),
          comment: proposal.comment ?? '',
        })
      : t('propose.cardHint');
  return (
    <ListCard
      icon="map-marker-plus-outline"
      tone={proposal ? STATUS_TONES[proposal.status] : 'primary'}
      title={t('propose.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('ProposePin')}
    />
  );
}
