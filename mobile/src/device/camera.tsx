import { Camera, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraAccess, CameraSource, ViewfinderProps } from '../ports';
import { moveToTemporaryFiles } from './temporaryFiles';

const PHOTO_QUALITY = 0.85;

function toCameraAccess(permission: { granted: boolean }): CameraAccess {
  return permission.granted ? 'granted' : 'denied';
}

function DeviceViewfinder({ ref, facing, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await cameraRef.current?.takePictureAsync({ quality: PHOTO_QUALITY });
      if (!photo) throw new Error('takePhoto was called while the camera was not mounted');
      return moveToTemporaryFiles(photo.uri, { name: 'photo.jpg', mimeType: 'image/jpeg' });
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: CameraSource = {
  requestAccess: () => Camera.requestCameraPermissionsAsync().then(toCameraAccess),
  checkAccess: () => Camera.getCameraPermissionsAsync().then(toCameraAccess),
  Viewfinder: DeviceViewfinder,
};
