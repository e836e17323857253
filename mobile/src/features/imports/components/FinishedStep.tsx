import type { ImportResult } from '@tapak/core/api/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MessageView, Notice, Panel, ScreenFrame } from '../../../shared/components';
import type { ImportUpload } from '../services/importEndpoints';
import { OutcomeTiles } from './OutcomeTiles';

interface FinishedStepProps {
  upload: ImportUpload;
  result: ImportResult;
  onContinue(): void;
  onStartOver(): void;
}

export function FinishedStep({
  upload,
  result,
  onContinue,
  onStartOver,
}: FinishedStepProps): ReactElement {
  const { t } = useTranslation('imports');
  const footer = (
    <>
      <Button label={t(`kind.${upload.kind}.next`)} onPress={onContinue} />
      <Button variant="text" label={t('changeFile')} onPress={onStartOver} />
    </>
  );
  return (
    <ScreenFrame title={t('title')} subtitle={t(`kind.${upload.kind}.title`)} footer={footer}>
      <Panel>
        <MessageView
          icon="check"
          tone="success"
          title={t('doneTitle')}
          message={upload.file.name}
        />
        <OutcomeTiles result={result} />
      </Panel>
      {result.notices.length > 0 && <Notice message={result.notices.join('\n')} />}
    </ScreenFrame>
  );
}
