import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    SignIn: undefined;
    SignUp: undefined;
    ResetPassword: { email?: string } | undefined;
    ConfirmEmail: undefined;
    EnterCode: undefined;
    Account: undefined;
  }
}

export const accountRoutes = {
  SignIn: { path: 'sign-in', access: 'signedOut', load: () => import('./SignInScreen.tsx') },
  SignUp: { path: 'sign-up', access: 'signedOut', load: () => import('./SignUpScreen.tsx') },
  ResetPassword: {
    path: 'reset-password',
    access: 'signedOut',
    load: () => import('./ResetPasswordScreen.tsx'),
  },
  ConfirmEmail: {
    path: 'confirm',
    access: 'unconfirmed',
    load: () => import('./ConfirmEmailScreen.tsx'),
  },
  EnterCode: { path: 'enter-code', modal: true, load: () => import('./EnterCodeScreen.tsx') },
  Account: { path: 'account', load: () => import('./AccountScreen.tsx') },
} satisfies RouteTable;
