import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LocalFile } from '../../../../ports';
import { FilePreview, IconButton, MenuRow, Row } from '../../../../shared/components';
import { useFormatters, usePrivateFile } from '../../../../shared/hooks';
import { RADIUS, SPACE } from '../../../../shared/theme';

interface DraftAttachmentRowProps {
  file: LocalFile;
  onRemove(): void;
}

export function DraftAttachmentRow({ file, onRemove }: DraftAttachmentRowProps): ReactElement {
  const { t } = useTranslation('applications');
  const { formatFileSize } = useFormatters();
  const { previewFile, previewedFile, closePreview } = usePrivateFile();
  const thumbnail = file.mimeType.startsWith('image/') ? (
    <Image
      source={{ uri: file.uri }}
      accessibilityLabel=""
      cachePolicy="memory"
      style={styles.thumbnail}
    />
  ) : undefined;
  return (
    <Row gap="xs">
      <MenuRow
        icon="file-pdf-box"
        tone="danger"
        leading={thumbnail}
        title={file.name}
        subtitle={formatFileSize(file.byteCount)}
        trailing={<></>}
        onPress={() => previewFile(file)}
        style={styles.file}
      />
      <IconButton
        icon="close"
        color="secondary"
        label={t('attachments.remove', { fileName: file.name })}
        onPress={onRemove}
      />
      <FilePreview file={previewedFile} onClose={closePreview} />
    </Row>
  );
}

const styles = StyleSheet.create({
  file: { flex: 1, paddingVertical: SPACE.xs },
  thumbnail: { width: 40, height: 40, borderRadius: RADIUS.pill },
});
