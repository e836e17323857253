import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { findFreePort } from './free-port';

export interface TestSmtpServer {
  url: string;
  port: number;
  /** Oldest first. `source` is the message as transmitted, with its headers. */
  messages: { recipients: string[]; source: string }[];
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** The server answers 550 for every address at this domain. */
export const REJECTED_DOMAIN = 'rejected.test';

/** A real SMTP server on a loopback port. It refuses connections until `start` and after `stop`. */
export async function createTestSmtpServer(
  options: SMTPServerOptions = {},
): Promise<TestSmtpServer> {
  const port = await findFreePort();
  const messages: TestSmtpServer['messages'] = [];
  let listener: SMTPServer | undefined;
  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    messages,
    async start() {
      listener = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 1,
        onRcptTo({ address }, _session, reply) {
          reply(address.endsWith(REJECTED_DOMAIN) ? new Error('No such mailbox') : null);
        },
        async onData(stream, { envelope }, reply) {
          const recipients = envelope.rcptTo.map(({ address }) => address);
          messages.push({ recipients, source: await text(stream) });
          reply();
        },
        ...options,
      });
      // A client that distrusts the certificate aborts the handshake, which is emitted as an error.
      listener.on('error', () => undefined);
      await once(listener.listen(port, '127.0.0.1'), 'listening');
    },
    stop: () => new Promise((resolve) => (listener ? listener.close(resolve) : resolve())),
  };
}
