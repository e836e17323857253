import type { PushGateway, PushMessage, TokenStorage } from '@tapak/mobile/src/ports';
import type { AxiosInstance } from 'axios';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 4000;

type InboxItem = PushMessage & { read: boolean };

/** A PushGateway without a vendor: it polls the inbox while the app is in the foreground. */
export function createPollingPushGateway(
  client: AxiosInstance,
  tokenStorage: TokenStorage,
): PushGateway {
  /** Resolves to null on failure; the next poll is the retry. */
  async function fetchInbox(): Promise<InboxItem[] | null> {
    const response = await client.get<{ items: InboxItem[] }>('/notifications').catch(() => null);
    return response?.data.items ?? null;
  }

  return {
    register: async () => 'dev-polling-gateway',
    onNotification(handler) {
      const seenIds = new Set<string>();
      let lastPolledToken: string | null = null;
      let isSubscribed = true;

      async function pollInbox(): Promise<void> {
        const token = await tokenStorage.readToken();
        if (!token || AppState.currentState === 'background') return;
        const items = await fetchInbox();
        if (!items || !isSubscribed) return;

        // A session's first poll only records what was already in the inbox.
        const isFirstPoll = token !== lastPolledToken;
        lastPolledToken = token;
        for (const { id, title, body, read } of items) {
          if (!isFirstPoll && !read && !seenIds.has(id)) handler({ id, title, body });
          seenIds.add(id);
        }
      }

      void pollInbox();
      const timer = setInterval(pollInbox, POLL_INTERVAL_MS);
      return () => {
        isSubscribed = false;
        clearInterval(timer);
      };
    },
  };
}
