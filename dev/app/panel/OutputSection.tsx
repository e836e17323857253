import type { ReactElement } from 'react';
import { fetchMail } from '../devServerClient';
import { remindersStore, sharedFilesStore } from '../stand-ins/stores';
import { usePolledValue, useTabStore } from './hooks';
import { formatPanelTime } from './panelTime';

function OutputLog({ title, children }: { title: string; children: ReactElement[] }): ReactElement {
  return (
    <details>
      <summary>
        {title} ({children.length})
      </summary>
      {children.length === 0 ? <p>Nothing yet.</p> : <ul>{children}</ul>}
    </details>
  );
}

/** What would have reached a mailbox, the share sheet or the notification tray. */
export function OutputSection(): ReactElement {
  const sentMail = usePolledValue(fetchMail)?.items ?? [];
  const sharedFiles = useTabStore(sharedFilesStore);
  const reminders = useTabStore(remindersStore);

  return (
    <section>
      <h2>Output</h2>
      <OutputLog title="Mail">
        {sentMail.map((mail, index) => (
          <li key={index}>
            <b>{mail.subject}</b>
            <small>
              {mail.to} · {formatPanelTime(mail.at)}
            </small>
            {mail.text}
          </li>
        ))}
      </OutputLog>
      <OutputLog title="Share sheet">
        {sharedFiles.map((file, index) => (
          <li key={index}>
            <a href={file.uri} download={file.name}>
              {file.name}
            </a>
            <small>{Math.ceil(file.byteCount / 1024)} KB</small>
          </li>
        ))}
      </OutputLog>
      <OutputLog title="Scheduled reminders">
        {reminders.map((reminder, index) => (
          <li key={index}>
            <b>{reminder.title}</b>
            <small>{formatPanelTime(reminder.at)}</small>
            {reminder.body}
          </li>
        ))}
      </OutputLog>
    </section>
  );
}
