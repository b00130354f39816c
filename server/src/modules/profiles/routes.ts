import { createProfileRequestSchema, profileSchema } from '@vigenta/core';
import { defineRoute } from '../../platform/http/route';
import { getProfile, saveProfile } from './service';

export const profileRoutes = [
  defineRoute({
    method: 'get',
    path: '/profile',
    summary: 'Get the profile. It is 404 until saved',
    access: 'driver',
    response: { status: 200, schema: profileSchema },
    handle: (context, { caller }) => getProfile(context, caller.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/profile',
    summary: 'Save the profile. A new name or national ID returns the company link to pending',
    access: 'driver',
    body: createProfileRequestSchema,
    response: { status: 200, schema: profileSchema },
    handle: (context, { caller, body }) => saveProfile(context, caller.userId, body),
  }),
];
