import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalFile } from '../../../../ports';
import { FilePreview, FlexRow, IconButton } from '../../../../shared/components';
import { usePrivateFile } from '../../../../shared/hooks';
import { AttachmentRow } from '../AttachmentRow';

interface DraftAttachmentRowProps {
  file: LocalFile;
  onRemove(): void;
}

export function DraftAttachmentRow({ file, onRemove }: DraftAttachmentRowProps): ReactElement {
  const { t } = useTranslation('applications');
  const { previewFile, previewedFile, closePreview } = usePrivateFile();
  return (
    <FlexRow gap="xs">
      <View style={styles.file}>
        <AttachmentRow
          fileName={file.name}
          mimeType={file.mimeType}
          byteCount={file.byteCount}
          thumbnail={
            <Image
              source={{ uri: file.uri }}
              accessibilityLabel=""
              cachePolicy="memory"
              style={StyleSheet.absoluteFill}
            />
          }
          onPress={() => previewFile(file)}
        />
      </View>
      <IconButton
        icon="close"
        color="secondary"
        label={t('attachments.remove', { fileName: file.name })}
        onPress={onRemove}
      />
      <FilePreview file={previewedFile} onClose={closePreview} />
    </FlexRow>
  );
}

const styles = StyleSheet.create({ file: { flex: 1 } });
