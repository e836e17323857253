import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, FlexColumn, FlexRow } from '../../../../shared/components';
import { RADIUS, usePalette } from '../../../../shared/theme';

const STEPS = ['location', 'selfie', 'confirm'] as const;
export type CaptureStepName = (typeof STEPS)[number];

export function StepIndicator({ step }: { step: CaptureStepName }): ReactElement {
  const { t } = useTranslation('attendance');
  const palette = usePalette();
  const currentIndex = STEPS.indexOf(step);
  const label = t('capture.progress', {
    number: currentIndex + 1,
    total: STEPS.length,
    name: t(`capture.step.${step}`),
  });
  return (
    <FlexRow accessible role="group" aria-label={label} gap="sm" align="flex-start">
      {STEPS.map((name, index) => (
        <FlexColumn key={name} gap="xs" style={styles.step}>
          <View
            style={[
              styles.bar,
              { backgroundColor: index <= currentIndex ? palette.primary : palette.line },
            ]}
          />
          <AppText
            variant="caption"
            weight={name === step ? 'bold' : 'medium'}
            color={name === step ? 'primary' : 'secondary'}
          >
            {`${index + 1}  ${t(`capture.step.${name}`)}`}
          </AppText>
        </FlexColumn>
      ))}
    </FlexRow>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, flexShrink: 1, minWidth: '26%' },
  bar: { height: 4, borderRadius: RADIUS.round },
});
