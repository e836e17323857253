import { createTestSmtpServer } from '@tapak/dev/testing/smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from './smtp-mailer';

const LOGIN = { username: 'tapak@kabupaten.test', password: 'p@ss:w#rd/100%' };
// The loopback address, in a form that `isLocalHost` takes for another machine.
const REMOTE_HOST = '[::ffff:127.0.0.1]';
const TLS_MODES = [
  ['STARTTLS', { disabledCommands: [] }],
  ['implicit TLS', { secure: true }],
];

/** Sends one message to a server that requires a login and has an untrusted certificate. */
async function sendWithLogin(host, serverOptions) {
  const logins = [];
  const server = await createTestSmtpServer({
    ...serverOptions,
    authOptional: false,
    onAuth({ username, password }, { secure }, reply) {
      logins.push({ username, password, secure });
      reply(null, { user: username });
    },
  });
  await server.start();
  onTestFinished(() => server.stop());

  const userInfo = [LOGIN.username, LOGIN.password].map(encodeURIComponent).join(':');
  const url = `${serverOptions.secure ? 'smtps' : 'smtp'}://${userInfo}@${host}:${server.port}`;
  const errorMessage = await createSmtpMailer({ url, from: LOGIN.username })
    .sendMail({ to: 'siti@desa.test', subject: 'Test', text: 'Test' })
    .catch((error) => error.message);
  return { errorMessage, logins, messageCount: server.messages.length };
}

test.each(TLS_MODES)(
  'a local server gets the login and the mail over %s',
  async (_mode, options) => {
    expect(await sendWithLogin('127.0.0.1', options)).toEqual({
      logins: [{ ...LOGIN, secure: true }],
      messageCount: 1,
    });
  },
);

describe('another machine gets neither the login nor the mail', () => {
  test.each(TLS_MODES)('over %s with an untrusted certificate', async (_mode, options) => {
    expect(await sendWithLogin(REMOTE_HOST, options)).toEqual({
      errorMessage: expect.stringContaining('certificate'),
      logins: [],
      messageCount: 0,
    });
  });

  test('without TLS', async () => {
    expect(await sendWithLogin(REMOTE_HOST, { allowInsecureAuth: true })).toEqual({
      errorMessage: expect.stringContaining('STARTTLS'),
      logins: [],
      messageCount: 0,
    });
  });
});
