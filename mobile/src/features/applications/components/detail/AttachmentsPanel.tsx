import type { Attachment } from '@tapak/core/api/applications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { FilePreview, MenuRow, Panel, PrivateImage } from '../../../../shared/components';
import { useFormatters, usePrivateFile } from '../../../../shared/hooks';
import { RADIUS, usePalette } from '../../../../shared/theme';

export function AttachmentsPanel({
  attachments,
}: {
  attachments: Attachment[];
}): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatFileSize } = useFormatters();
  const { openFile, pendingUrl, previewedFile, closePreview } = usePrivateFile();
  if (attachments.length === 0) return null;

  function renderRow({ key, fileName, contentType, byteCount }: Attachment): ReactElement {
    const url = `/media/${key}`;
    const thumbnail = <PrivateImage thumbnail mediaKey={key} label="" style={styles.thumbnail} />;
    return (
      <MenuRow
        key={key}
        icon="file-pdf-box"
        tone="danger"
        leading={contentType.startsWith('image/') ? thumbnail : undefined}
        title={fileName}
        subtitle={formatFileSize(byteCount)}
        trailing={
          pendingUrl === url && (
            <ActivityIndicator aria-label={t('loading')} color={palette.primary} />
          )
        }
        onPress={() => openFile({ url, name: fileName, mimeType: contentType })}
      />
    );
  }

  return (
    <>
      <Panel divided>{attachments.map(renderRow)}</Panel>
      <FilePreview file={previewedFile} onClose={closePreview} />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: RADIUS.pill },
});
