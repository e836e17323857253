export type OnboardingParams = {
  Readiness: undefined;
  SignInSlips: { regionId?: string } | undefined;
  PinProposals: undefined;
  ProposePin: undefined;
};
