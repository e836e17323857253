import type { ReadinessCheck } from '@tapak/core/api/onboarding';

export type OnboardingParams = {
  Readiness: undefined;
  ReadinessGaps: { check: ReadinessCheck };
  SignInSlips: { regionId?: string } | undefined;
  PinProposals: undefined;
  ProposePin: undefined;
};
