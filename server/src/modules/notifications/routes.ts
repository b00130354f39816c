import { deviceRegistrationSchema, noticeListSchema, notificationPrefsSchema } from '@vigenta/core';
import { defineRoute, idParamsSchema } from '../../platform/http/route';
import { acknowledgeNotice, listNotices, registerDevice, unregisterDevice } from './notices';
import { getPrefs, savePrefs } from './prefs';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notification-prefs',
    summary: 'Get the notification preferences',
    access: 'user',
    response: { status: 200, schema: notificationPrefsSchema },
    handle: ({ database }, { caller }) => getPrefs(database.manager, caller.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/notification-prefs',
    summary: 'Save the notification preferences, time zone and language',
    access: 'user',
    body: notificationPrefsSchema,
    response: { status: 200, schema: notificationPrefsSchema },
    handle: (context, { caller, body }) => savePrefs(context, caller.userId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/devices',
    summary: "Register the session's phone for notices",
    access: 'user',
    body: deviceRegistrationSchema,
    response: { status: 204 },
    handle: (context, { caller, body }) => registerDevice(context, caller.sessionId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/devices',
    summary: "Unregister the session's phone",
    access: 'user',
    response: { status: 204 },
    handle: (context, { caller }) => unregisterDevice(context, caller.sessionId),
  }),
  defineRoute({
    method: 'get',
    path: '/notices',
    summary: "List the notices that the session's phone has not acknowledged",
    access: 'user',
    response: { status: 200, schema: noticeListSchema },
    handle: async (context, { caller }) => ({ notices: await listNotices(context, caller) }),
  }),
  defineRoute({
    method: 'post',
    path: '/notices/:id/ack',
    summary: 'Acknowledge a notice that the phone has shown',
    access: 'user',
    params: idParamsSchema,
    response: { status: 204 },
    handle: (context, { caller, params }) => acknowledgeNotice(context, caller, params.id),
  }),
];
