import { useNavigation } from '@react-navigation/native';
import type { ReportProgress } from '@tapak/core/api/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  FlexColumn,
  FlexRow,
  MenuRow,
  Panel,
  ProgressMeter,
} from '../../../../shared/components';
import { useCurrentUser } from '../../../../store/hooks';
import { EmptyMonthPanel } from '../EmptyMonthPanel';
import { ReopenDialog } from '../ReopenDialog';
import { ReportStatePill } from '../ReportStatePill';

function FinalCountPanel({ progress }: { progress: ReportProgress }): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { region, month, finalCount, startedCount } = progress;
  return (
    <Panel>
      <View>
        <FlexRow justify="space-between" wrap>
          <AppText variant="display">{t('region.progress', { finalCount, startedCount })}</AppText>
          <ReportStatePill state={progress.isFinal ? 'final' : 'draft'} />
        </FlexRow>
        <AppText color="secondary">{t('region.progressLabel')}</AppText>
      </View>
      <ProgressMeter
        fraction={finalCount / startedCount}
        tone="success"
        label={t('region.progressLabel')}
      />
      <Button
        icon="tray-arrow-down"
        label={t('region.exportRecap')}
        onPress={() => navigation.navigate('Export', { regionId: region.id, month })}
      />
    </Panel>
  );
}

export function RegionProgressPanels({ progress }: { progress: ReportProgress }): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const [isReopening, setIsReopening] = useState(false);
  const { region, month, finalCount } = progress;
  const canReopen = useCurrentUser().role === 'admin' && finalCount > 0;
  return (
    <FlexColumn>
      {progress.startedCount === 0 ? (
        <EmptyMonthPanel month={month} />
      ) : (
        <FinalCountPanel progress={progress} />
      )}
      <Panel divided>
        <MenuRow
          icon="book-account-outline"
          title={t('register')}
          subtitle={t('export.registerTitle')}
          onPress={() =>
            navigation.navigate('Export', { regionId: region.id, month, kind: 'register' })
          }
        />
        {canReopen && (
          <MenuRow
            icon="lock-open-variant-outline"
            tone="warning"
            title={t('reopen.regionAction')}
            subtitle={t('reopen.regionHint', { count: finalCount })}
            onPress={() => setIsReopening(true)}
          />
        )}
      </Panel>
      {isReopening && (
        <ReopenDialog region={region} month={month} onClose={() => setIsReopening(false)} />
      )}
    </FlexColumn>
  );
}
