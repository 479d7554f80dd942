import { z } from 'zod';
import {
  emailSignInInput,
  me,
  notificationSettings,
  profileInput,
  refreshInput,
  serverInfo,
  signOutInput,
  tokens,
} from '../schemas/account';
import { idParams } from '../schemas/common';
import { deviceInput } from '../schemas/notification';
import type { EndpointTable } from './endpoint';

export const accountEndpoints = {
  'GET /health': {
    summary: 'Answer 200 once the server is ready',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  'GET /config': {
    summary: 'Describe this server to the app',
    access: 'public',
    response: serverInfo,
  },
  'POST /auth/email': {
    summary: 'Send a sign-in code or, given the code, sign in',
    access: 'public',
    body: emailSignInInput,
    response: tokens.partial(),
  },
  'POST /auth/refresh': {
    summary: 'Trade a refresh token for new tokens',
    access: 'public',
    body: refreshInput,
    response: tokens,
  },
  'POST /auth/sign-out': {
    summary: 'End the session of a refresh token',
    access: 'public',
    body: signOutInput,
  },
  'DELETE /auth/sessions/:id': {
    summary: 'End a session by its secret id, the `sid` of its access tokens',
    access: 'public',
    params: idParams,
  },
  'GET /me': {
    summary: 'Get the own account',
    access: 'account',
    response: me,
  },
  'PUT /me': {
    summary: 'Finish or edit the own profile',
    access: 'account',
    body: profileInput,
    response: me,
  },
  'DELETE /me': {
    summary: 'Delete the own account',
    access: 'any_account',
  },
  'PUT /me/notifications': {
    summary: 'Choose which notifications to get',
    access: 'member',
    body: notificationSettings.partial(),
    response: me,
  },
  'PUT /devices': {
    summary: 'Register a device for notifications, until this session ends',
    access: 'member',
    body: deviceInput,
  },
} as const satisfies EndpointTable;
