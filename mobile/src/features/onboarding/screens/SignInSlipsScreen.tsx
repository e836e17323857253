import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FailureNotice,
  MessageView,
  Notice,
  Panel,
  QueryView,
  ScreenFrame,
  SegmentedControl,
} from '../../../shared/components';
import { usePrivateFile } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { RegionField } from '../../setup/components/RegionField';
import { SlipRecipients } from '../components/SlipRecipients';
import { useListSlipRecipientsQuery, usePrintSlipsMutation } from '../services/onboardingEndpoints';

const REGION_TYPES = ['subdistrict', 'village'] as const;
const LARGE_ORDER_SLIP_COUNT = 50;

export function SignInSlipsScreen({ route, navigation }: ScreenProps<'SignInSlips'>): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { shareFile } = usePrivateFile();
  const regionId = route.params?.regionId;
  const [regionType, setRegionType] = useState<(typeof REGION_TYPES)[number]>(
    regionId ? 'village' : 'subdistrict',
  );
  const [reprintIds, setReprintIds] = useState<string[]>([]);
  const query = useListSlipRecipientsQuery(regionId ?? skipToken);
  const [printSlips, printing] = usePrintSlipsMutation();
  const printedFile = printing.data;
  const recipients = query.currentData?.items ?? [];
  const count = recipients.filter(
    ({ id, state }) => state === 'needs_slip' || reprintIds.includes(id),
  ).length;

  function selectRegion(newRegionId: string | undefined): void {
    setReprintIds([]);
    printing.reset();
    navigation.setParams({ regionId: newRegionId });
  }

  async function printAndShare(): Promise<void> {
    if (!regionId) return;
    const region = recipients[0]?.[`${regionType}Name`].replace(/[^\w]+/g, ' ') ?? '';
    const { data: file } = await printSlips({
      regionId,
      userIds: reprintIds,
      fileName: t('slips.fileName', { region }),
    });
    if (!file) return;
    setReprintIds([]);
    await shareFile(file);
  }

  const footer = recipients.length > 0 && (
    <>
      {printedFile && (
        <Notice
          tone="success"
          title={t('slips.printedTitle')}
          message={t('slips.printedMessage')}
          action={{ label: t('slips.openAgain'), onPress: () => void shareFile(printedFile) }}
        />
      )}
      <FailureNotice error={printing.error} />
      {printing.isLoading && count > LARGE_ORDER_SLIP_COUNT && (
        <Notice message={t('slips.printing')} />
      )}
      {(count > 0 || !printedFile) && (
        <Button
          icon="printer-outline"
          label={count > 0 ? t('slips.print', { count }) : t('slips.nothingToPrint')}
          disabled={count === 0}
          loading={printing.isLoading}
          onPress={printAndShare}
        />
      )}
    </>
  );
  return (
    <ScreenFrame
      title={t('slips.title')}
      footer={footer}
      onRefresh={regionId ? query.refetch : undefined}
    >
      <Panel>
        <SegmentedControl
          label={t('slips.scope')}
          options={REGION_TYPES.map((value) => ({ value, label: t(`common:regionType.${value}`) }))}
          value={regionType}
          onChange={(value) => {
            setRegionType(value);
            selectRegion(undefined);
          }}
        />
        <RegionField
          type={regionType}
          label={t(`common:regionType.${regionType}`)}
          value={regionId ?? null}
          onChange={selectRegion}
        />
      </Panel>
      {regionId ? (
        <QueryView query={query} skeletonHeights={[104, 240]}>
          {({ items }) => (
            <SlipRecipients
              recipients={items}
              reprintIds={reprintIds}
              onChangeReprintIds={setReprintIds}
            />
          )}
        </QueryView>
      ) : (
        <MessageView
          icon="card-account-details-outline"
          title={t('slips.introTitle')}
          message={t('slips.introMessage')}
        />
      )}
    </ScreenFrame>
  );
}
