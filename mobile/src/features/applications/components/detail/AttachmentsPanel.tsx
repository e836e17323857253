import type { Attachment } from '@tapak/core/api/applications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { FilePreview, Icon, Panel, PrivateImage } from '../../../../shared/components';
import { usePrivateFile } from '../../../../shared/hooks';
import { usePalette } from '../../../../shared/theme';
import { AttachmentRow } from '../AttachmentRow';

export function AttachmentsPanel({
  attachments,
}: {
  attachments: Attachment[];
}): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const { openFile, pendingUrl, previewedFile, closePreview } = usePrivateFile();
  if (attachments.length === 0) return null;

  function renderRow({ key, fileName, contentType, byteCount }: Attachment): ReactElement {
    const url = `/media/${key}`;
    const spinner = <ActivityIndicator aria-label={t('loading')} color={palette.primary} />;
    return (
      <AttachmentRow
        key={key}
        fileName={fileName}
        mimeType={contentType}
        byteCount={byteCount}
        thumbnail={
          <PrivateImage thumbnail mediaKey={key} label="" style={StyleSheet.absoluteFill} />
        }
        trailing={pendingUrl === url ? spinner : <Icon name="chevron-right" />}
        onPress={() => openFile({ url, name: fileName, mimeType: contentType })}
      />
    );
  }

  return (
    <Panel>
      {attachments.map(renderRow)}
      <FilePreview file={previewedFile} onClose={closePreview} />
    </Panel>
  );
}
