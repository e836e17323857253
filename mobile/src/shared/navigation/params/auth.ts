export type AuthParams = {
  SignIn: undefined;
  FirstPassword: undefined;
  ChangePassword: undefined;
  PrivacyIntroduction: undefined;
  PrivacyNotice: undefined;
};
