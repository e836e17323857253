import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FullScreenModal } from './FullScreenModal';
import { PinchZoom } from './PinchZoom';
import { PrivateImage } from './PrivateImage';

interface ImageViewerProps {
  mediaKey: string;
  title: string;
  onClose(): void;
}

/** A private picture on the full screen. Open while it is mounted. */
export function ImageViewer({ mediaKey, title, onClose }: ImageViewerProps): ReactElement {
  return (
    <FullScreenModal title={title} onClose={onClose}>
      <PinchZoom>
        <PrivateImage
          mediaKey={mediaKey}
          label={title}
          fit="contain"
          style={StyleSheet.absoluteFill}
        />
      </PinchZoom>
    </FullScreenModal>
  );
}
