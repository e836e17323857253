import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CameraSource, LocalFile, ViewfinderHandle } from '../../../ports';
import { usePermission, usePorts } from '../../hooks';
import { DARK_PALETTE, RADIUS, SPACE } from '../../theme';
import { Button } from '../Button';
import { MessageView } from '../MessageView';

interface PhotoCaptureProps {
  /** `ports.camera`, once it is known not to be null. */
  camera: CameraSource;
  facing: 'front' | 'back';
  shutterLabel?: string;
  /** Drawn over the viewfinder. */
  overlay?: ReactNode;
  /** Receives the full-size photo. The shutter stays busy until a returned promise settles. */
  onCapture(photo: LocalFile): unknown;
}

/** A viewfinder with its shutter, permission and failure states. It fills its parent. */
export function PhotoCapture({
  camera,
  facing,
  shutterLabel,
  overlay,
  onCapture,
}: PhotoCaptureProps): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = usePorts();
  const { access, requestAccess } = usePermission(camera);
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');

  async function capturePhoto(): Promise<void> {
    if (!viewfinderRef.current) return;
    setStatus('capturing');
    try {
      await onCapture(await viewfinderRef.current.takePhoto());
      setStatus('ready');
    } catch {
      setStatus('failed');
    }
  }

  if (access === 'denied') {
    return (
      <MessageView
        icon="camera-off-outline"
        tone="warning"
        title={t('camera.deniedTitle')}
        message={t('camera.deniedMessage')}
        action={
          openSettings
            ? { label: t('openSettings'), icon: 'cog-outline', onPress: openSettings }
            : undefined
        }
      >
        <Button variant="text" label={t('retry')} onPress={requestAccess} />
      </MessageView>
    );
  }
  if (status === 'failed') {
    return (
      <MessageView
        icon="camera-off-outline"
        tone="danger"
        title={t('camera.failedTitle')}
        message={t('camera.failedMessage')}
        action={{ label: t('retry'), icon: 'refresh', onPress: () => setStatus('starting') }}
      />
    );
  }
  return (
    <View style={styles.container}>
      <View style={styles.viewfinder}>
        {access === 'granted' && (
          <View style={StyleSheet.absoluteFill}>
            <camera.Viewfinder
              ref={viewfinderRef}
              facing={facing}
              onReady={() => setStatus((current) => (current === 'starting' ? 'ready' : current))}
              onError={() => setStatus('failed')}
            />
          </View>
        )}
        {overlay}
      </View>
      <Button
        size="large"
        icon="camera"
        label={shutterLabel ?? t('camera.takePhoto')}
        loading={status !== 'ready'}
        disabled={status === 'starting'}
        onPress={capturePhoto}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACE.md },
  viewfinder: {
    flexGrow: 1,
    minHeight: 260,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: DARK_PALETTE.card,
  },
});
