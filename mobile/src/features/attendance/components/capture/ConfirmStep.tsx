import type { PlannedDay } from '@tapak/core/api/attendance';
import { computeEarlyMin, computeLateMin } from '@tapak/core/rules/shift';
import type { TapKind } from '@tapak/core/rules/tap';
import { MINUTE_MS, type Instant } from '@tapak/core/time';
import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalFile } from '../../../../ports';
import { Button, ConfirmDialog, Notice } from '../../../../shared/components';
import { useFormatters, useServerMinute } from '../../../../shared/hooks';
import { DARK_PALETTE, RADIUS, SPACE } from '../../../../shared/theme';
import type { TapOutcome } from '../../hooks/useTapSubmission';
import { CaptureFrame } from './CaptureFrame';
import { TapFailureNotice } from './TapFailureNotice';
import { TapSummary } from './TapSummary';

/** Stops a selfie from being taken now and submitted hours later by a colleague. */
const MAX_SELFIE_AGE_MS = 5 * MINUTE_MS;

function computeDeviationMin(kind: TapKind, { shift }: PlannedDay, now: Instant): number {
  if (!shift) return 0;
  return kind === 'in'
    ? computeLateMin({ lateAfter: Date.parse(shift.lateAfter) }, now)
    : computeEarlyMin({ endsAt: Date.parse(shift.endsAt) }, now);
}

interface ConfirmStepProps {
  kind: TapKind;
  day: PlannedDay;
  selfie: LocalFile;
  selfieTakenAt: Instant;
  /** Set while the current position would be refused. It disables the submit button. */
  refusalNotice: ReactNode;
  onRetake(): void;
  onSubmit(): Promise<TapOutcome>;
}

export function ConfirmStep(props: ConfirmStepProps): ReactElement {
  const { kind, day, selfie, selfieTakenAt, refusalNotice, onRetake, onSubmit } = props;
  const { t } = useTranslation(['attendance', 'common']);
  const { formatDuration } = useFormatters();
  const now = useServerMinute();

  const [submission, setSubmission] = useState<
    TapOutcome | { status: 'idle' | 'confirming' | 'pending' }
  >({ status: 'idle' });

  const deviationMin = computeDeviationMin(kind, day, now);
  const isBusy = submission.status === 'pending' || submission.status === 'recorded';
  const hasFailed = submission.status === 'failed';
  const needsConfirmation = kind === 'out' && deviationMin > 0 && !hasFailed;

  function submitTap(): void {
    setSubmission({ status: 'pending' });
    void onSubmit().then(setSubmission);
  }

  const footer =
    now - selfieTakenAt > MAX_SELFIE_AGE_MS && !isBusy ? (
      <>
        <Notice tone="warning" message={t('capture.selfieExpired')} />
        <Button icon="camera-outline" label={t('capture.takeSelfie')} onPress={onRetake} />
      </>
    ) : (
      <>
        {refusalNotice || (hasFailed && <TapFailureNotice failure={submission.failure} />)}
        <Button
          size="large"
          icon={hasFailed ? 'refresh' : 'check'}
          label={hasFailed ? t('common:retry') : t('capture.submit')}
          loading={isBusy}
          disabled={Boolean(refusalNotice)}
          onPress={needsConfirmation ? () => setSubmission({ status: 'confirming' }) : submitTap}
        />
      </>
    );

  return (
    <CaptureFrame kind={kind} step="confirm" footer={footer}>
      <TapSummary kind={kind} day={day} now={now} deviationMin={deviationMin} />
      <View style={styles.selfie}>
        <Image
          source={selfie.uri}
          cachePolicy="none"
          accessibilityLabel={t('capture.yourSelfie')}
          style={StyleSheet.absoluteFill}
        />
        {!isBusy && (
          <Button
            variant="hero"
            size="small"
            icon="camera-retake-outline"
            label={t('capture.retake')}
            onPress={onRetake}
            style={styles.retake}
          />
        )}
      </View>
      {submission.status === 'confirming' && (
        <ConfirmDialog
          destructive
          title={t('capture.early.title')}
          message={t('capture.early.message', { duration: formatDuration(deviationMin) })}
          confirmLabel={t('capture.early.confirm')}
          cancelLabel={t('capture.early.cancel')}
          onConfirm={submitTap}
          onClose={() =>
            setSubmission((current) =>
              current.status === 'confirming' ? { status: 'idle' } : current,
            )
          }
        />
      )}
    </CaptureFrame>
  );
}

const styles = StyleSheet.create({
  selfie: {
    flexGrow: 1,
    minHeight: 160,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: DARK_PALETTE.card,
  },
  retake: { margin: SPACE.md, backgroundColor: DARK_PALETTE.scrim },
});
