import type { Test } from 'supertest';
import type { ApiClient } from './test-user';

export function sendUserChange(admin: ApiClient, user: { id: string }, change: object): Test {
  return admin.patch(`/admin/users/${user.id}`, change);
}
