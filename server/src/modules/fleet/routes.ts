import {
  companyLinkSchema,
  documentSchema,
  driverDetailSchema,
  driverListQuerySchema,
  driverPageSchema,
  fleetOverviewSchema,
  paginationQuerySchema,
  reviewQueuePageSchema,
  reviewRequestSchema,
} from '@vigenta/core';
import { defineRoute, idParamsSchema } from '../../platform/http/route';
import { removeDriver, reviewDocument, reviewLink } from './decisions';
import { getDriverDetail, listDrivers } from './drivers';
import { getFleetOverview } from './overview';
import { listReviewQueue } from './reviewQueue';

export const fleetRoutes = [
  defineRoute({
    method: 'get',
    path: '/company/overview',
    summary: "Get the fleet's counts and nearest expiries",
    access: 'reviewer',
    response: { status: 200, schema: fleetOverviewSchema },
    handle: (context, { caller }) => getFleetOverview(context, caller.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/company/review-queue',
    summary: 'List the unreviewed documents, oldest first',
    access: 'reviewer',
    query: paginationQuerySchema,
    response: { status: 200, schema: reviewQueuePageSchema },
    handle: (context, { caller, query }) => listReviewQueue(context, caller.userId, query.offset),
  }),
  defineRoute({
    method: 'get',
    path: '/company/drivers',
    summary: 'List the linked drivers, worst gauge first',
    access: 'reviewer',
    query: driverListQuerySchema,
    response: { status: 200, schema: driverPageSchema },
    handle: (context, { caller, query }) => listDrivers(context, caller.userId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/company/drivers/:id',
    summary: "Get a linked driver's profile, link and documents",
    access: 'reviewer',
    params: idParamsSchema,
    response: { status: 200, schema: driverDetailSchema },
    handle: (context, { caller, params }) => getDriverDetail(context, caller.userId, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/company/drivers/:id',
    summary: 'Remove a driver from the company',
    access: 'reviewer',
    params: idParamsSchema,
    response: { status: 204 },
    handle: (context, { caller, params }) => removeDriver(context, caller.userId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/company/drivers/:id/review',
    summary: "Approve or reject a driver's link",
    access: 'reviewer',
    params: idParamsSchema,
    body: reviewRequestSchema,
    response: { status: 200, schema: companyLinkSchema },
    handle: (context, { caller, params, body }) =>
      reviewLink(context, caller.userId, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/documents/:id/review',
    summary: 'Approve or reject a current document',
    access: 'reviewer',
    params: idParamsSchema,
    body: reviewRequestSchema,
    response: { status: 200, schema: documentSchema },
    handle: (context, { caller, params, body }) =>
      reviewDocument(context, caller.userId, params.id, body),
  }),
];
