import { IMPORT_KINDS, MAX_IMPORT_MB, type ImportKind } from '@tapak/core/api/imports';
import { useState, type ReactElement } from 'react';
import { useFailureToast, usePorts } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import type { ApiFailure } from '../../../store/apiFailure';
import { ChooseFileStep } from '../components/ChooseFileStep';
import { FinishedStep } from '../components/FinishedStep';
import { PreviewStep } from '../components/PreviewStep';
import {
  useCommitImportMutation,
  usePreviewImportMutation,
  type ImportUpload,
} from '../services/importEndpoints';

// Phones give CSV files many different types, and the server goes by a file's content anyway.
const PICKER_OPTIONS = { mimeTypes: ['*/*'], multiple: false };
const MAX_BYTE_COUNT = MAX_IMPORT_MB * 1024 * 1024;
const FILE_TOO_LARGE: ApiFailure = {
  kind: 'rejected',
  code: 'file_too_large',
  details: { maxMb: MAX_IMPORT_MB },
};

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>): ReactElement {
  const { files } = usePorts();
  const showFailure = useFailureToast();
  const [upload, setUpload] = useState<ImportUpload | null>(null);
  const [previewImport, preview] = usePreviewImportMutation();
  const [commitImport, commit] = useCommitImportMutation();
  const kind = IMPORT_KINDS.find((candidate) => candidate === route.params?.kind) ?? 'regions';

  function startPreview(newUpload: ImportUpload): void {
    commit.reset();
    setUpload(newUpload);
    void previewImport(newUpload);
  }

  async function chooseFile(): Promise<void> {
    try {
      const [file] = await files.pickFiles(PICKER_OPTIONS);
      if (!file) return;
      if (file.byteCount <= MAX_BYTE_COUNT) startPreview({ kind, file, villageId: null });
      else showFailure(FILE_TOO_LARGE);
    } catch (error) {
      showFailure(error);
    }
  }

  function startOver(nextKind: ImportKind): void {
    setUpload(null);
    navigation.setParams({ kind: nextKind });
  }

  function openNextTask(): void {
    if (kind === 'regions') startOver('offices');
    else if (kind === 'offices') startOver('staff');
    else if (kind === 'staff') navigation.replace('SignInSlips');
    else navigation.popTo('Readiness');
  }

  if (!upload)
    return <ChooseFileStep kind={kind} onChangeKind={startOver} onChooseFile={chooseFile} />;
  if (commit.data?.committed) {
    return (
      <FinishedStep
        upload={upload}
        result={commit.data}
        onContinue={openNextTask}
        onStartOver={() => startOver(kind)}
      />
    );
  }
  return (
    <PreviewStep
      upload={upload}
      result={commit.data ?? preview.data}
      previewError={preview.error}
      commitError={commit.error}
      isCommitting={commit.isLoading}
      onPreview={startPreview}
      onCommit={() => void commitImport(upload)}
      onChooseFile={chooseFile}
      onBack={() => startOver(kind)}
    />
  );
}
