import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { FlexColumn, FlexRow } from './flexLayout';
import { ProgressMeter } from './ProgressMeter';

interface LabelledProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** A `ProgressMeter` below its label and percentage. */
export function LabelledProgress({ label, fraction }: LabelledProgressProps): ReactElement {
  const percentText = `${Math.round(fraction * 100)}%`;
  return (
    <FlexColumn gap="sm">
      <FlexRow justify="space-between">
        <AppText variant="small" weight="semibold">
          {label}
        </AppText>
        <AppText variant="small" weight="bold" color="primary">
          {percentText}
        </AppText>
      </FlexRow>
      <ProgressMeter fraction={fraction} label={label} />
    </FlexColumn>
  );
}
