import type { TapKind } from '@tapak/core/rules/tap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';
import type { CameraSource, LocalFile } from '../../../../ports';
import { AppText, PhotoCapture } from '../../../../shared/components';
import { usePorts } from '../../../../shared/hooks';
import { DARK_PALETTE, RADIUS, SPACE } from '../../../../shared/theme';
import { shrinkSelfie } from '../../services/shrinkSelfie';
import { CaptureFrame } from './CaptureFrame';

function FaceGuide(): ReactElement {
  const { t } = useTranslation('attendance');
  return (
    <View style={[StyleSheet.absoluteFill, styles.guide]}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 300 400"
        style={StyleSheet.absoluteFill}
      >
        <Ellipse
          cx={150}
          cy={180}
          rx={105}
          ry={138}
          fill="none"
          stroke={DARK_PALETTE.onHero}
          strokeWidth={3}
          strokeDasharray="2 9"
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.hint}>
        <AppText variant="small" weight="semibold" color="onHero" align="center">
          {t('capture.faceHint')}
        </AppText>
      </View>
    </View>
  );
}

interface SelfieStepProps {
  kind: TapKind;
  camera: CameraSource;
  onCapture(selfie: LocalFile): void;
}

export function SelfieStep({ kind, camera, onCapture }: SelfieStepProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { files } = usePorts();
  return (
    <CaptureFrame kind={kind} step="selfie">
      <PhotoCapture
        camera={camera}
        facing="front"
        shutterLabel={t('capture.takeSelfie')}
        overlay={<FaceGuide />}
        onCapture={async (photo) => onCapture(await shrinkSelfie(photo, files))}
      />
    </CaptureFrame>
  );
}

const styles = StyleSheet.create({
  guide: { alignItems: 'center', justifyContent: 'flex-end' },
  hint: {
    margin: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: DARK_PALETTE.scrim,
  },
});
