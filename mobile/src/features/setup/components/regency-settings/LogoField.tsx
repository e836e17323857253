import { MAX_LOGO_MB } from '@tapak/core/api/regency-settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  FieldFrame,
  FlexRow,
  IconBadge,
  IconButton,
  PrivateImage,
  postToast,
} from '../../../../shared/components';
import { useFailureFormatter, usePorts } from '../../../../shared/hooks';
import { LIGHT_PALETTE } from '../../../../shared/theme';
import {
  useUpdateRegencySettingsMutation,
  useUploadLogoMutation,
} from '../../services/regencyEndpoints';

const LOGO_SIZE = 64;

/** Saves at once, apart from the rest of the form. */
export function LogoField({ logoKey }: { logoKey: string | null }): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const { files } = usePorts();
  const formatFailure = useFailureFormatter();
  const [uploadLogo, { isLoading }] = useUploadLogoMutation();
  const [updateRegencySettings] = useUpdateRegencySettingsMutation();
  const [errorText, setErrorText] = useState<string>();

  function showFailure(error: unknown): void {
    setErrorText(formatFailure(error));
  }

  function showSuccess(): void {
    setErrorText(undefined);
    postToast(t('common:saved'));
  }

  async function pickLogo(): Promise<void> {
    const [file] = await files.pickFiles({
      mimeTypes: ['image/png', 'image/jpeg'],
      multiple: false,
    });
    if (!file) return;
    await uploadLogo(file).unwrap();
    showSuccess();
  }

  return (
    <FieldFrame
      label={t('settings.logo')}
      hint={t('settings.logoHint', { maxMb: MAX_LOGO_MB })}
      error={errorText}
    >
      <FlexRow wrap>
        {logoKey ? (
          <PrivateImage
            mediaKey={logoKey}
            label={t('settings.logo')}
            fit="contain"
            style={styles.logo}
          />
        ) : (
          <IconBadge icon="image-outline" tone="neutral" size={LOGO_SIZE} />
        )}
        <Button
          variant="tonal"
          size="small"
          label={t(logoKey ? 'settings.replaceLogo' : 'settings.chooseLogo')}
          loading={isLoading}
          onPress={() => pickLogo().catch(showFailure)}
        />
        {logoKey && (
          <IconButton
            icon="close"
            color="secondary"
            label={t('settings.removeLogo')}
            onPress={() =>
              updateRegencySettings({ logoKey: null }).unwrap().then(showSuccess, showFailure)
            }
          />
        )}
      </FlexRow>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // White in both color modes, as on paper, so that a transparent logo stays visible.
  logo: { width: LOGO_SIZE, height: LOGO_SIZE, backgroundColor: LIGHT_PALETTE.card },
});
