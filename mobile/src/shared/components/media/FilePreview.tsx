import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalFile } from '../../../ports';
import { usePorts } from '../../hooks';
import { IconButton } from '../IconButton';
import { MessageView } from '../MessageView';
import { FailureNotice } from '../Notice';
import { FullScreenModal } from './FullScreenModal';
import { PinchZoom } from './PinchZoom';

function FileContent({ file }: { file: LocalFile }): ReactElement {
  const { t } = useTranslation();
  const { PdfPreview } = usePorts();
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = (): void => setHasFailed(true);

  if (!hasFailed && file.mimeType.startsWith('image/')) {
    return (
      <PinchZoom>
        <Image
          allowDownscaling={false}
          source={file.uri}
          cachePolicy="none"
          contentFit="contain"
          accessibilityLabel={file.name}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      </PinchZoom>
    );
  }
  if (!hasFailed && PdfPreview) return <PdfPreview file={file} onError={handleError} />;
  return <MessageView icon="file-alert-outline" title={file.name} message={t('failure.preview')} />;
}

function PreviewModal({ file, onClose }: { file: LocalFile; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { files } = usePorts();
  // A toast would be hidden behind the modal.
  const [shareError, setShareError] = useState<unknown>();

  function shareFile(): void {
    setShareError(undefined);
    files.shareFile(file).catch(setShareError);
  }

  return (
    <FullScreenModal
      title={file.name}
      onClose={onClose}
      actions={
        <IconButton
          icon="share-variant-outline"
          variant="hero"
          label={t('share')}
          onPress={shareFile}
        />
      }
    >
      <FailureNotice error={shareError} />
      <View style={styles.content}>
        <FileContent file={file} />
      </View>
    </FullScreenModal>
  );
}

interface FilePreviewProps {
  /** A picture or a PDF. Nothing is rendered for null. */
  file: LocalFile | null;
  onClose(): void;
}

export function FilePreview({ file, onClose }: FilePreviewProps): ReactElement | null {
  return file && <PreviewModal key={file.uri} file={file} onClose={onClose} />;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
