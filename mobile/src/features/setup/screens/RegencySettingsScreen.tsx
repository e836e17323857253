import { useNavigation } from '@react-navigation/native';
import { PAPER_SIZES, type RegencySettings } from '@tapak/core/api/regency-settings';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '@tapak/core/rules/geofence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, DeskColumns, MenuRow, Panel } from '../../../shared/components';
import {
  FormFallback,
  FormNumber,
  FormScreen,
  FormSegments,
  FormText,
  useCloseSavedForm,
  useSchemaForm,
} from '../../../shared/forms';
import { useCurrentUser } from '../../../store/hooks';
import { LogoField } from '../components/regency-settings/LogoField';
import {
  useGetRegencySettingsQuery,
  useUpdateRegencySettingsMutation,
} from '../services/regencyEndpoints';
import { settingsFormSchema } from '../services/settingsFormSchema';
import { TIME_ZONE_OPTIONS } from '../services/timeZoneOptions';

function SignerLinks(): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const { regencyId } = useCurrentUser();
  const navigation = useNavigation();
  return (
    <Panel divided title={t('settings.signers')}>
      <MenuRow
        icon="draw-pen"
        title={t('common:regionType.regency')}
        subtitle={t('settings.regencySignerHint')}
        onPress={() => navigation.navigate('RegionForm', { regionId: regencyId })}
      />
      <MenuRow
        icon="map-outline"
        title={t('menu.Subdistricts.title')}
        subtitle={t('settings.subdistrictSignerHint')}
        onPress={() => navigation.navigate('Subdistricts')}
      />
    </Panel>
  );
}

function RegencySettingsForm({ settings }: { settings: RegencySettings }): ReactElement {
  const { t } = useTranslation('setup');
  const closeSavedForm = useCloseSavedForm();
  const [updateRegencySettings] = useUpdateRegencySettingsMutation();
  const form = useSchemaForm({
    schema: settingsFormSchema,
    defaultValues: { ...settings, allowedMockApps: settings.allowedMockApps.join('\n') || null },
    async onSubmit(values) {
      await updateRegencySettings(values).unwrap();
      closeSavedForm();
    },
  });
  const { control } = form;

  function renderTermField(term: keyof RegencySettings['terms']): ReactElement {
    return (
      <FormText
        control={control}
        name={`terms.${term}`}
        label={t(`settings.term.${term}`)}
        autoCapitalize="words"
      />
    );
  }

  return (
    <FormScreen form={form} title={t('menu.RegencySettings.title')}>
      <Panel title={t('settings.reports')}>
        <LogoField logoKey={settings.logoKey} />
        <FormText
          optional
          control={control}
          name="letterhead"
          label={t('settings.letterhead')}
          hint={t('settings.letterheadHint')}
          autoCapitalize="characters"
        />
        <FormText
          control={control}
          name="agencyName"
          label={t('settings.agencyName')}
          hint={t('settings.agencyNameHint')}
        />
        <FormSegments
          control={control}
          name="paper"
          label={t('settings.paper')}
          options={PAPER_SIZES.map((value) => ({ value, label: value }))}
        />
      </Panel>
      <SignerLinks />
      <Panel title={t('settings.terms')}>
        <AppText variant="small" color="secondary">
          {t('settings.termsHint')}
        </AppText>
        <DeskColumns>
          {renderTermField('village')}
          {renderTermField('subdistrict')}
        </DeskColumns>
        <DeskColumns>
          {renderTermField('head')}
          {renderTermField('secretary')}
        </DeskColumns>
      </Panel>
      <Panel title={t('settings.officeDefaults')}>
        <DeskColumns>
          <FormSegments
            control={control}
            name="defaultTimezone"
            label={t('office.timezone')}
            options={TIME_ZONE_OPTIONS}
          />
          <FormNumber
            control={control}
            name="defaultRadiusM"
            label={t('office.radius')}
            hint={t('office.radiusHint', { min: MIN_RADIUS_M, max: MAX_RADIUS_M })}
            keypad="integer"
            trailing="m"
          />
        </DeskColumns>
      </Panel>
      <Panel title={t('settings.mockApps')}>
        <AppText variant="small" color="secondary">
          {t('settings.mockAppsExplanation')}
        </AppText>
        <FormText
          optional
          multiline
          control={control}
          name="allowedMockApps"
          label={t('settings.packageNames')}
          hint={t('settings.packageNamesHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Panel>
    </FormScreen>
  );
}

export function RegencySettingsScreen(): ReactElement {
  const { t } = useTranslation('setup');
  const query = useGetRegencySettingsQuery();
  if (!query.currentData)
    return <FormFallback title={t('menu.RegencySettings.title')} query={query} />;
  return <RegencySettingsForm settings={query.currentData} />;
}
