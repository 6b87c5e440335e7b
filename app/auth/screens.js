import EmailCodeScreen from './EmailCodeScreen';
import EmailLinkScreen from './EmailLinkScreen';
import SignInScreen from './SignInScreen';
import SignUpScreen from './SignUpScreen';

export const EMAIL_LINK_SCREEN = {
  name: 'EmailLink',
  component: EmailLinkScreen,
  path: 'email-link',
};

export const AUTH_SCREENS = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in' },
  { name: 'SignUp', component: SignUpScreen, path: 'sign-up' },
  { name: 'EmailCode', component: EmailCodeScreen, path: 'email-code' },
  EMAIL_LINK_SCREEN,
];
