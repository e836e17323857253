import { Camera, CameraView } from 'expo-camera';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { CameraAccess, CameraSource, ViewfinderProps } from '../ports';
import { moveToTemporaryFiles } from './temporaryFiles';

const PHOTO_QUALITY = 0.85;
const START_TIMEOUT_MS = 15_000;

/**
 * Android otherwise decodes and rotates the sensor's full resolution in memory, which a cheap phone
 * may lack. iOS accepts only its own presets.
 */
const ANDROID_PICTURE_SIZES = { front: '1280x960', back: '2048x1536' };

function toCameraAccess(permission: { granted: boolean }): CameraAccess {
  return permission.granted ? 'granted' : 'denied';
}

function DeviceViewfinder({ ref, facing, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const [hasStarted, setHasStarted] = useState(false);

  // Android emits no event for a camera that is bound but fails to open, as during a video call.
  const reportStartTimeout = useEffectEvent(onError);
  useEffect(() => {
    if (hasStarted) return undefined;
    const timer = setTimeout(() => reportStartTimeout(), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasStarted]);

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
      pictureSize={Platform.OS === 'android' ? ANDROID_PICTURE_SIZES[facing] : undefined}
      onCameraReady={() => {
        setHasStarted(true);
        onReady();
      }}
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
