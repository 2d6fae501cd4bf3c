import type { AccountAddress } from '../../services/session/authenticate';
import type { AiRoutes } from './aiRoutes';

export type AuthRoutes = {
  Welcome: undefined;
  CreateAccount: undefined;
  /** `expiredAccount` is the account whose session ended. */
  SignIn: { expiredAccount: AccountAddress | null } | undefined;
  RequestCode: AccountAddress & { resetsPassword: boolean };
  EnterCode: AccountAddress & { resetsPassword: boolean };
};

export type OnboardingRoutes = {
  AiSourceStep: { isNewAccount: boolean };
  AiSource: AiRoutes['AiSource'];
  MascotStep: undefined;
};
