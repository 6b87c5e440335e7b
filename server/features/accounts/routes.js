import {
  accountChangesSchema,
  emailLinkRequestSchema,
  passwordChangeSchema,
  signInCodeSchema,
  signInLinkSchema,
  signInSchema,
  signUpSchema,
} from '@parcelwren/rules/accounts';
import { senderSchema } from '@parcelwren/rules/address';
import { deleteAccount } from './deletion.js';
import { sendSignInMail } from './linkMail.js';
import { signInWithCode, signInWithLink } from './linkSignIn.js';
import { changePassword, signInWithPassword, signUp } from './passwords.js';
import { presentUser, setReturnAddress, updateAccount } from './profile.js';
import { findRequestUser, signOut } from './sessions.js';

const signInRouteDefaults = { method: 'post', access: 'public', rateLimit: 'authentication' };

export const accountRoutes = [
  {
    ...signInRouteDefaults,
    path: '/v1/auth/sign-up',
    summary: 'Create an account with a password',
    body: signUpSchema,
    handle: (context, { body, appUrl }) => signUp(context, { ...body, appUrl }),
  },
  {
    ...signInRouteDefaults,
    path: '/v1/auth/sign-in',
    summary: 'Sign in with a password',
    body: signInSchema,
    handle: (context, { body }) => signInWithPassword(context, body),
  },
  {
    ...signInRouteDefaults,
    path: '/v1/auth/email-link',
    summary: 'Email a one-time sign-in link and code',
    body: emailLinkRequestSchema,
    handle: (context, { body, appUrl }) => sendSignInMail(context, { ...body, appUrl }),
  },
  {
    ...signInRouteDefaults,
    path: '/v1/auth/sign-in-with-link',
    summary: 'Sign in, or sign up, with the token of an emailed link',
    body: signInLinkSchema,
    async handle(context, { body, request }) {
      const caller = await findRequestUser(context, request);
      return signInWithLink(context, { ...body, callerId: caller?.id });
    },
  },
  {
    ...signInRouteDefaults,
    path: '/v1/auth/sign-in-with-code',
    summary: 'Sign in, or sign up, with an emailed code',
    body: signInCodeSchema,
    async handle(context, { body, request }) {
      const caller = await findRequestUser(context, request);
      return signInWithCode(context, { ...body, callerId: caller?.id });
    },
  },
  {
    method: 'post',
    path: '/v1/auth/sign-out',
    summary: 'End this session and clear the push token',
    handle: (context, { user }) => signOut(context, user),
  },
  {
    method: 'get',
    path: '/v1/account',
    summary: 'Get the signed-in user',
    handle: async (context, { user }) => ({ user: await presentUser(context, user) }),
  },
  {
    method: 'patch',
    path: '/v1/account',
    summary: 'Change notification preferences or the push token',
    body: accountChangesSchema,
    handle: async (context, { user, body }) => ({ user: await updateAccount(context, user, body) }),
  },
  {
    method: 'delete',
    path: '/v1/account',
    summary: 'Delete the account, keeping only payment and refund records',
    handle: (context, { user }) => deleteAccount(context, user),
  },
  {
    method: 'put',
    path: '/v1/account/return-address',
    summary: 'Set the return address',
    body: senderSchema,
    handle: async (context, { user, body }) => ({
      user: await setReturnAddress(context, user, body),
    }),
  },
  {
    method: 'put',
    path: '/v1/account/password',
    summary: 'Set or change the password, ending other sessions',
    body: passwordChangeSchema,
    handle: async (context, { user, body }) => ({
      user: await changePassword(context, user, {
        currentPassword: body.current_password,
        newPassword: body.new_password,
      }),
    }),
  },
];
