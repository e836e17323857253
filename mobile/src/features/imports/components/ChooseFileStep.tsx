import { IMPORT_KINDS, MAX_IMPORT_MB, type ImportKind } from '@tapak/core/api/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  FlexRow,
  Icon,
  MessageView,
  Panel,
  ScreenFrame,
  SegmentedControl,
  type IconName,
} from '../../../shared/components';
import { useFailureToast, usePrivateFile } from '../../../shared/hooks';
import { useDownloadImportTemplateMutation } from '../services/importEndpoints';

interface ChooseFileStepProps {
  kind: ImportKind;
  onChangeKind(kind: ImportKind): void;
  onChooseFile(): void;
}

const KIND_ICONS: Record<ImportKind, IconName> = {
  regions: 'map-outline',
  offices: 'office-building-marker-outline',
  staff: 'account-group-outline',
  holidays: 'calendar-star-outline',
};

export function ChooseFileStep({
  kind,
  onChangeKind,
  onChooseFile,
}: ChooseFileStepProps): ReactElement {
  const { t } = useTranslation('imports');
  const { shareFile } = usePrivateFile();
  const showFailure = useFailureToast();
  const [downloadTemplate, download] = useDownloadImportTemplateMutation();

  function shareTemplate(): Promise<void> {
    return downloadTemplate({ kind, title: t(`kind.${kind}.name`) })
      .unwrap()
      .then(shareFile, showFailure);
  }

  return (
    <ScreenFrame
      title={t('title')}
      footer={<Button icon="tray-arrow-up" label={t('chooseFile')} onPress={onChooseFile} />}
    >
      <SegmentedControl
        label={t('kindLabel')}
        options={IMPORT_KINDS.map((value) => ({ value, label: t(`kind.${value}.name`) }))}
        value={kind}
        onChange={onChangeKind}
      />
      <Panel>
        <MessageView
          icon={KIND_ICONS[kind]}
          title={t(`kind.${kind}.title`)}
          message={t(`kind.${kind}.message`)}
        >
          <AppText variant="caption" color="secondary" align="center">
            {t('limits', { formats: t(`kind.${kind}.formats`), maxMb: MAX_IMPORT_MB })}
          </AppText>
          <Button
            variant="text"
            size="small"
            icon="tray-arrow-down"
            label={t('downloadTemplate')}
            loading={download.isLoading}
            onPress={shareTemplate}
          />
        </MessageView>
      </Panel>
      <Panel>
        {[t('assurance.preview'), t('assurance.repeat'), t(`kind.${kind}.tip`)].map((text) => (
          <FlexRow key={text} gap="sm" align="flex-start">
            <Icon name="check-circle-outline" color="success" size={20} />
            <AppText variant="small" style={styles.assurance}>
              {text}
            </AppText>
          </FlexRow>
        ))}
      </Panel>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ assurance: { flex: 1 } });
