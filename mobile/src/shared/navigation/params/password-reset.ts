export type PasswordResetParams = {
  ForgotPassword: undefined;
};
