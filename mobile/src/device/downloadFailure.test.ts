import { toDownloadFailure } from './downloadFailure';

describe('toDownloadFailure', () => {
  it.each([
    ['Android', 'Unable to download a file: response has status: 401'],
    ['iOS', 'Unable to download a file: response has status 401'],
  ])('reads the HTTP status from the %s message', (_platform, message) => {
    expect(toDownloadFailure(new Error(message))).toEqual({ kind: 'http_error', status: 401 });
  });

  it("reports Android's socket timeout as a timeout", () => {
    const error = new Error('Caused by: java.net.SocketTimeoutException: timeout');
    expect(toDownloadFailure(error)).toEqual({ kind: 'timeout' });
  });

  it('does not take a port number for a status', () => {
    const error = new Error('Failed to connect to tapak.example:443');
    expect(toDownloadFailure(error)).toEqual({ kind: 'network_error' });
  });
});
