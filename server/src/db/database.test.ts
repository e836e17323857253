import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

test("a transaction's connection refuses queries once the transaction has ended", async () => {
  const connection = await server.db.transact(async (connection) => connection);

  await expect(connection.query('SELECT 1')).rejects.toThrow('after its transaction had ended');
});
