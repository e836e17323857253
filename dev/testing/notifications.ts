import type { Notification, NotificationEvent } from '@tapak/core/api/notifications';
import type { Page } from '@tapak/core/api/paging';
import type { MailMessage } from '@tapak/server/context';
import { sendNotifications } from '@tapak/server/records/notifications';
import { randomUUID } from 'node:crypto';
import type { TestServer } from './test-server';
import { createTestUser, type ApiClient, type TestUser } from './test-user';

export async function createOfficialWithEmail(
  server: TestServer,
  villageId: string,
  domain = 'desa.test',
): Promise<TestUser & { email: string }> {
  const email = `official-${randomUUID().slice(0, 8)}@${domain}`;
  return { ...(await createTestUser(server, 'official', villageId, { email })), email };
}

export function seedNotifications(
  server: TestServer,
  user: { id: string },
  ...events: NotificationEvent[]
): Promise<void> {
  const notifications = events.map((event) => ({ ...event, userId: user.id }));
  return server.transact((tx) => sendNotifications(tx, notifications));
}

export async function fetchNotifications(user: ApiClient): Promise<Notification[]> {
  const response = await user.get('/notifications').expect(200);
  return (response.body as Page<Notification>).items;
}

/** Newest first. */
export function listMailTo(server: TestServer, email: string): MailMessage[] {
  return server.mailbox.messages.filter((message) => message.to === email);
}

/** Sends the queued mail, and returns the code in the newest message to `email` that has one. */
export async function receiveResetCode(server: TestServer, email: string): Promise<string> {
  await server.runPendingWork();
  const [code] = listMailTo(server, email).flatMap(({ text }) => text.match(/^\d+$/m) ?? []);
  if (!code) throw new Error(`No reset code was mailed to ${email}`);
  return code;
}
