import {
  ATTACHMENT_TYPES,
  MAX_ATTACHMENT_COUNT,
  MAX_ATTACHMENT_MB,
} from '@tapak/core/api/applications';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LocalFile } from '../../../../ports';
import { Button, FailureNotice, FieldFrame, FlexRow, Panel } from '../../../../shared/components';
import type { FormFieldProps } from '../../../../shared/forms';
import { usePorts } from '../../../../shared/hooks';
import { toApiFailure, type ApiFailure } from '../../../../store/apiFailure';
import { addAttachments, TOO_MANY_FILES } from '../../services/addAttachments';
import { DocumentCamera } from './DocumentCamera';
import { DraftAttachmentRow } from './DraftAttachmentRow';

interface AttachmentsOptions {
  required?: boolean;
  /** Reports whether files are being shrunk. They join the field's value only afterwards. */
  onBusyChange(isBusy: boolean): void;
}

/** The text of `file_too_large` does not say which of several files was left out. */
function getOversizedFileName(failure: ApiFailure | null): string | undefined {
  const isOversized = failure?.kind === 'rejected' && failure.code === 'file_too_large';
  return isOversized ? String(failure.details.fileName) : undefined;
}

export function AttachmentsField<Values extends FieldValues, Output>({
  control,
  name,
  required = false,
  onBusyChange,
}: FormFieldProps<Values, Output, AttachmentsOptions>): ReactElement {
  const { t } = useTranslation('applications');
  const { camera, files } = usePorts();
  const { field, fieldState } = useController({ control, name });
  const attachments: LocalFile[] = field.value;
  const [activeSource, setActiveSource] = useState<'camera' | 'files' | null>(null);
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  async function addFiles(newFiles: LocalFile[]): Promise<void> {
    onBusyChange(true);
    const result = await addAttachments(attachments, newFiles, files);
    field.onChange(result.attachments);
    onBusyChange(false);
    setFailure(result.refusal);
    setActiveSource(null);
  }

  async function openSource(source: 'camera' | 'files'): Promise<void> {
    if (attachments.length === MAX_ATTACHMENT_COUNT) return setFailure(TOO_MANY_FILES);
    setActiveSource(source);
    if (source === 'camera') return;
    try {
      await addFiles(await files.pickFiles({ mimeTypes: ATTACHMENT_TYPES, multiple: true }));
    } catch (error) {
      setFailure(toApiFailure(error));
      setActiveSource(null);
    }
  }

  function removeFile(file: LocalFile): void {
    field.onChange(attachments.filter(({ uri }) => uri !== file.uri));
    setFailure(null);
  }

  const limits = { maxCount: MAX_ATTACHMENT_COUNT, maxMb: MAX_ATTACHMENT_MB };
  const needsCertificate = required && attachments.length === 0;
  return (
    <Panel>
      <FieldFrame
        label={t('fields.attachments')}
        optional={!required}
        hint={needsCertificate ? t('attachments.certificateHint') : t('attachments.hint', limits)}
        error={fieldState.error && t('attachments.certificateHint')}
      >
        {attachments.map((file) => (
          <DraftAttachmentRow key={file.uri} file={file} onRemove={() => removeFile(file)} />
        ))}
        <FailureNotice error={failure} title={getOversizedFileName(failure)} />
        <FlexRow wrap gap="sm">
          {camera && (
            <Button
              variant="tonal"
              size="small"
              style={styles.source}
              icon="camera-outline"
              label={t('attachments.camera')}
              onPress={() => openSource('camera')}
            />
          )}
          <Button
            variant="tonal"
            size="small"
            style={styles.source}
            icon="paperclip"
            label={t('attachments.files')}
            loading={activeSource === 'files'}
            onPress={() => openSource('files')}
          />
        </FlexRow>
      </FieldFrame>
      {camera && activeSource === 'camera' && (
        <DocumentCamera
          camera={camera}
          onCapture={(photo) => addFiles([photo])}
          onClose={() => setActiveSource(null)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1 } });
