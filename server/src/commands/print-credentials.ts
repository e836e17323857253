import type { IssuedAccount } from '@tapak/core/api/people';

export function printCredentials(heading: string, account: IssuedAccount): void {
  process.stdout.write(`${heading}

  Employee ID:        ${account.employeeId}
  Temporary password: ${account.temporaryPassword}
  Expires:            ${new Date(account.passwordExpiresAt).toUTCString()}

It is shown only this once, and must be changed at the first sign-in.
`);
}
