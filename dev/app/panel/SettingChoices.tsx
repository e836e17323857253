import type { ReactElement } from 'react';
import type { StandInSettings } from '../stand-ins/settings';
import { settingsStore, updateSettings } from '../stand-ins/stores';
import { useTabStore } from './hooks';

interface Props<Name extends keyof StandInSettings> {
  title: string;
  name: Name;
  choices: [value: StandInSettings[Name], label: string][];
}

export function SettingChoices<Name extends keyof StandInSettings>({
  title,
  name,
  choices,
}: Props<Name>): ReactElement {
  const settings = useTabStore(settingsStore);

  return (
    <div className="dev-field" role="group" aria-label={title}>
      <h3>{title}</h3>
      <div className="dev-row">
        {choices.map(([value, label]) => (
          <button
            key={label}
            aria-pressed={settings[name] === value}
            onClick={() => updateSettings({ [name]: value })}
          >
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
