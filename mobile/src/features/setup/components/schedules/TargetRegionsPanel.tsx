import type { Region } from '@tapak/core/api/regions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FieldFrame,
  IconButton,
  MenuRow,
  OptionSheet,
  Panel,
} from '../../../../shared/components';
import { useRegionLabels } from '../../../../shared/hooks';
import { useRegionOptions } from '../../hooks/useRegionOptions';

function containsRegion(outer: Region, inner: Region): boolean {
  return outer.type === 'regency' || outer.id === inner.id || outer.id === inner.parentId;
}

/** The added region replaces those that it overlaps, so that no village is counted twice. */
function addRegion(regions: Region[], added: Region): Region[] {
  const disjointRegions = regions.filter(
    (region) => !containsRegion(region, added) && !containsRegion(added, region),
  );
  return [...disjointRegions, added];
}

function RegionSheet({
  onSelect,
  onClose,
}: {
  onSelect(region: Region): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('setup');
  const { regions, source } = useRegionOptions();
  return (
    <OptionSheet
      {...source}
      title={t('field.region')}
      value={null}
      onClose={onClose}
      onSelect={(option) => {
        const region = regions.find(({ id }) => id === option.value);
        if (region) onSelect(region);
        onClose();
      }}
    />
  );
}

interface TargetRegionsPanelProps {
  regions: Region[];
  error: string | undefined;
  onChange(regions: Region[]): void;
}

export function TargetRegionsPanel({
  regions,
  error,
  onChange,
}: TargetRegionsPanelProps): ReactElement {
  const { t } = useTranslation('setup');
  const { formatRegion } = useRegionLabels();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <Panel title={t('rollout.targets')}>
      {regions.map((region) => (
        <MenuRow
          key={region.id}
          title={formatRegion(region)}
          subtitle={
            region.type === 'village' ? null : t('villageCount', { count: region.villageCount })
          }
          trailing={
            <IconButton
              icon="close"
              color="secondary"
              label={t('remove', { name: formatRegion(region) })}
              onPress={() => onChange(regions.filter(({ id }) => id !== region.id))}
            />
          }
        />
      ))}
      <FieldFrame
        hideLabel
        label={t('rollout.targets')}
        hint={t('rollout.targetsHint')}
        error={error}
      >
        <Button
          variant="tonal"
          icon="plus"
          label={t('rollout.addRegion')}
          onPress={() => setIsChoosing(true)}
        />
      </FieldFrame>
      {isChoosing && (
        <RegionSheet
          onSelect={(region) => onChange(addRegion(regions, region))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Panel>
  );
}
