import type { ImageSize } from '@tapak/mobile/src/device/imageOutput';
import type {
  CameraAccess,
  CameraSource,
  LocalFile,
  ViewfinderProps,
} from '@tapak/mobile/src/ports';
import { storeBlob } from '@tapak/web/src/blobStore';
import { renderJpeg } from '@tapak/web/src/renderJpeg';
import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import { drawScene, SCENE_SIZE } from './drawScene';
import { settingsStore } from './stores';

const PHOTO_QUALITY = 0.92;
const FILL_PARENT: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

async function captureFrame(source: CanvasImageSource, size: ImageSize): Promise<LocalFile> {
  const jpeg = await renderJpeg(size, PHOTO_QUALITY, (context) => context.drawImage(source, 0, 0));
  return storeBlob(jpeg, 'photo.jpg');
}

function DrawnViewfinder({ ref, facing, onReady }: ViewfinderProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportReady = useEffectEvent(onReady);

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (context) drawScene(context, facing);
    reportReady();
  }, [facing]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!canvasRef.current) throw new Error('takePhoto was called after unmount');
      return captureFrame(canvasRef.current, SCENE_SIZE);
    },
  }));

  return <canvas ref={canvasRef} {...SCENE_SIZE} style={FILL_PARENT} />;
}

function WebcamViewfinder({ ref, facing, onReady, onError }: ViewfinderProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const streamPromise = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: facing === 'front' ? 'user' : 'environment' } })
      .then((stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream;
        return stream;
      })
      .catch(() => {
        reportError();
        return null;
      });
    return () => {
      void streamPromise.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, [facing]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = videoRef.current;
      if (!video) throw new Error('takePhoto was called after unmount');
      return captureFrame(video, { width: video.videoWidth, height: video.videoHeight });
    },
  }));

  return (
    <video ref={videoRef} autoPlay muted playsInline onLoadedData={onReady} style={FILL_PARENT} />
  );
}

function StandInViewfinder(props: ViewfinderProps): ReactElement {
  const usesWebcam = settingsStore.getValue().camera === 'webcam';
  return usesWebcam ? <WebcamViewfinder {...props} /> : <DrawnViewfinder {...props} />;
}

async function getAccess(): Promise<CameraAccess> {
  return settingsStore.getValue().camera === 'denied' ? 'denied' : 'granted';
}

export const standInCamera: CameraSource = {
  requestAccess: getAccess,
  checkAccess: getAccess,
  Viewfinder: StandInViewfinder,
};
