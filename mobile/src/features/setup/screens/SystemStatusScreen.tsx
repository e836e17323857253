import type { SystemStatus } from '@tapak/core/api/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  DetailRow,
  Notice,
  Panel,
  QueryView,
  ScreenFrame,
  StatusPill,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import { useGetSystemStatusQuery } from '../services/regencyEndpoints';

function CloseOutPanel({ status }: { status: SystemStatus }): ReactElement {
  const { t } = useTranslation('setup');
  const { formatDateTime, formatNumber } = useFormatters();
  const { lastCloseOutAt, overdueVillageCount } = status;
  const isOverdue = overdueVillageCount > 0;
  return (
    <Panel
      title={t('status.closeOut')}
      trailing={
        <StatusPill
          tone={isOverdue ? 'danger' : 'success'}
          label={t(isOverdue ? 'status.overdue' : 'status.healthy')}
        />
      }
    >
      <AppText variant="small" color="secondary">
        {t('status.closeOutExplanation')}
      </AppText>
      <DetailRow
        label={t('status.lastRun')}
        value={lastCloseOutAt ? formatDateTime(lastCloseOutAt) : t('status.never')}
      />
      {isOverdue && (
        <Notice
          tone="danger"
          message={t('status.overdueVillages', {
            count: overdueVillageCount,
            total: formatNumber(overdueVillageCount),
          })}
        />
      )}
    </Panel>
  );
}

function MailPanel({ mail }: Pick<SystemStatus, 'mail'>): ReactElement {
  const { t } = useTranslation('setup');
  const { formatDateTime, formatNumber } = useFormatters();
  if (mail.oldestFailingAt) {
    return (
      <Panel
        title={t('status.mail')}
        trailing={<StatusPill tone="danger" label={t('status.failing')} />}
      >
        <Notice
          tone="danger"
          message={t('status.failingMail', {
            count: mail.failingCount,
            total: formatNumber(mail.failingCount),
          })}
        />
        <DetailRow label={t('status.failingSince')} value={formatDateTime(mail.oldestFailingAt)} />
      </Panel>
    );
  }
  return (
    <Panel
      title={t('status.mail')}
      trailing={
        <StatusPill
          tone={mail.configured ? 'success' : 'warning'}
          label={t(mail.configured ? 'status.healthy' : 'status.notConfigured')}
        />
      }
    >
      <AppText variant="small" color="secondary">
        {t(mail.configured ? 'status.mailHealthy' : 'status.mailNotConfigured')}
      </AppText>
    </Panel>
  );
}

function MediaPanel({ media }: Pick<SystemStatus, 'media'>): ReactElement {
  const { t } = useTranslation('setup');
  const { formatFileSize, formatNumber } = useFormatters();
  return (
    <Panel divided title={t('status.media')}>
      <DetailRow label={t('status.mediaSize')} value={formatFileSize(media.byteCount)} />
      <DetailRow label={t('status.fileCount')} value={formatNumber(media.fileCount)} />
      <DetailRow
        label={t('status.recentGrowth')}
        value={`+${formatFileSize(media.recentByteCount)}`}
      />
      <DetailRow
        label={t('status.yearlyGrowth')}
        value={`+${formatFileSize(media.projectedYearlyByteCount)}`}
      />
    </Panel>
  );
}

export function SystemStatusScreen(): ReactElement {
  const { t } = useTranslation('setup');
  const query = useGetSystemStatusQuery();
  return (
    <ScreenFrame title={t('menu.SystemStatus.title')} onRefresh={query.refetch}>
      <QueryView query={query} skeletonHeights={[170, 110, 240]}>
        {(status) => (
          <>
            <CloseOutPanel status={status} />
            <MailPanel mail={status.mail} />
            <MediaPanel media={status.media} />
          </>
        )}
      </QueryView>
    </ScreenFrame>
  );
}
