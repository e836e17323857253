import { LANGUAGES } from '@tapak/core/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame, Panel, SegmentedControl, type ChoiceProps } from '../../../shared/components';
import { useLanguage } from '../../../shared/hooks';
import { LANGUAGE_NAMES } from '../../../shared/i18n/translation';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import {
  COLOR_MODES,
  preferencesChanged,
  selectPreferences,
  TEXT_SIZES,
} from '../../../store/preferencesSlice';

function Setting<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  return (
    <FieldFrame label={props.label}>
      <SegmentedControl {...props} />
    </FieldFrame>
  );
}

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation('profile');
  const dispatch = useStoreDispatch();
  const currentLanguage = useLanguage();
  const preferences = useStoreSelector(selectPreferences);
  return (
    <Panel title={t('display')}>
      <Setting
        label={t('language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={currentLanguage}
        onChange={(language) => dispatch(preferencesChanged({ language }))}
      />
      <Setting
        label={t('colorMode.label')}
        options={COLOR_MODES.map((value) => ({ value, label: t(`colorMode.${value}`) }))}
        value={preferences.colorMode}
        onChange={(colorMode) => dispatch(preferencesChanged({ colorMode }))}
      />
      <Setting
        label={t('textSize.label')}
        options={TEXT_SIZES.map((value) => ({ value, label: t(`textSize.${value}`) }))}
        value={preferences.textSize}
        onChange={(textSize) => dispatch(preferencesChanged({ textSize }))}
      />
    </Panel>
  );
}
