import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CameraSource, LocalFile } from '../../../../ports';
import { FullScreenModal, PhotoCapture } from '../../../../shared/components';
import { SPACE } from '../../../../shared/theme';

interface DocumentCameraProps {
  camera: CameraSource;
  onCapture(photo: LocalFile): Promise<void>;
  onClose(): void;
}

export function DocumentCamera({ camera, onCapture, onClose }: DocumentCameraProps): ReactElement {
  const { t } = useTranslation('applications');
  const name = `${t('attachments.photoName')}.jpg`;
  return (
    <FullScreenModal title={t('attachments.cameraTitle')} onClose={onClose}>
      <View style={styles.content}>
        <PhotoCapture
          camera={camera}
          facing="back"
          onCapture={(photo) => onCapture({ ...photo, name })}
        />
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, padding: SPACE.lg } });
