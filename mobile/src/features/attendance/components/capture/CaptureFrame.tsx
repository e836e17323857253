import type { TapKind } from '@tapak/core/rules/tap';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../../../shared/components';
import { StepIndicator, type CaptureStepName } from './StepIndicator';

interface CaptureFrameProps {
  kind: TapKind;
  /** Omitted where the tap cannot start. */
  step?: CaptureStepName;
  footer?: ReactNode;
  children: ReactNode;
}

export function CaptureFrame({ kind, step, footer, children }: CaptureFrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t(`tapKind.${kind}`)} footer={footer}>
      {step && <StepIndicator step={step} />}
      {children}
    </ScreenFrame>
  );
}
