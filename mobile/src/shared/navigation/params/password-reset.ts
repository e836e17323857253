export type PasswordResetParams = {
  ForgotPassword: undefined;
  ResetCode: { identifier: string };
};
