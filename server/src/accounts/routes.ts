import {
  forgotSchema,
  passwordChangeSchema,
  refreshSchema,
  resetSchema,
  signInSchema,
  signUpSchema,
} from '@weftwatch/domain/contracts/accounts';
import { Router } from 'express';

import { callerOf } from '../http/authentication';
import { addressOf } from '../http/params';
import type { Services } from '../services';
import { changePassword } from './changePassword';
import { refresh, signOut } from './refresh';
import { resetPassword, sendResetCode } from './resetPassword';
import { signIn, signUp } from './signIn';

export const accountRoutes = (services: Services) =>
  Router()
    .post('/auth/register', async (request, response) => {
      const input = signUpSchema.parse(request.body);
      response.status(201).json(await signUp(services, input, addressOf(request)));
    })
    .post('/auth/login', async (request, response) => {
      response.json(await signIn(services, signInSchema.parse(request.body), addressOf(request)));
    })
    .post('/auth/refresh', async (request, response) => {
      response.json(await refresh(services, refreshSchema.parse(request.body).refreshToken));
    })
    .post('/auth/logout', async (request, response) => {
      await signOut(services, refreshSchema.parse(request.body).refreshToken);
      response.status(204).end();
    })
    .post('/auth/forgot', async (request, response) => {
      await sendResetCode(services, forgotSchema.parse(request.body).email, addressOf(request));
      response.status(202).json({});
    })
    .post('/auth/reset', async (request, response) => {
      const input = resetSchema.parse(request.body);
      response.json(await resetPassword(services, input, addressOf(request)));
    })
    .post('/me/password', async (request, response) => {
      const caller = callerOf(request);
      const change = passwordChangeSchema.parse(request.body);
      await changePassword(services, caller, change, addressOf(request));
      response.status(204).end();
    });
