import type { ReactElement } from 'react';
import { SettingChoices } from './SettingChoices';

export function PhoneSection(): ReactElement {
  return (
    <section>
      <h2>Simulated phone</h2>
      <SettingChoices
        title="Position"
        name="position"
        choices={[
          ['at_office', 'At the office'],
          ['away', '250 m away'],
          ['weak', 'Weak'],
          ['mocked', 'Mocked'],
          ['mock_app', 'Mock app'],
          ['denied', 'Denied'],
          ['approximate', 'Approximate'],
          ['services_off', 'GPS off'],
        ]}
      />
      <SettingChoices
        title="Camera"
        name="camera"
        choices={[
          ['drawn', 'Drawn selfie'],
          ['webcam', 'Webcam'],
          ['denied', 'Denied'],
        ]}
      />
      <SettingChoices
        title="Device"
        name="device"
        choices={[
          ['own', 'Own'],
          ['shared', 'Shared'],
          ['rooted', 'Rooted'],
        ]}
      />
      <SettingChoices
        title="Reminders"
        name="reminders"
        choices={[
          ['granted', 'Exact'],
          ['inexact', 'Inexact'],
          ['denied', 'Blocked'],
        ]}
      />
      <SettingChoices
        title="Network"
        name="offline"
        choices={[
          [false, 'Online'],
          [true, 'Offline'],
        ]}
      />
    </section>
  );
}
