import {
  companyLinkRequestSchema,
  companyLinkSchema,
  companySchema,
  companySummarySchema,
  inviteCodeRequestSchema,
  mandatoryTypesRequestSchema,
} from '@vigenta/core';
import { defineRoute } from '../../platform/http/route';
import { getReviewerCompany, updateCompany } from './companySettings';
import { deleteLink, getLink, previewCompany, requestLink } from './driverLink';
import { generateInviteCode, INVITE_CODE_ATTEMPTS_PER_USER } from './inviteCodes';

export const companyRoutes = [
  defineRoute({
    method: 'get',
    path: '/company-link',
    summary: "Get the state of the driver's company link",
    access: 'driver',
    response: { status: 200, schema: companyLinkSchema },
    handle: ({ database }, { caller }) => getLink(database.manager, caller.userId),
  }),
  defineRoute({
    method: 'post',
    path: '/company-link/preview',
    summary: 'Get the name and mandatory types of the company that has an invite code',
    access: 'driver',
    rateLimit: INVITE_CODE_ATTEMPTS_PER_USER,
    body: inviteCodeRequestSchema,
    response: { status: 200, schema: companySummarySchema },
    handle: (context, { body }) => previewCompany(context, body.inviteCode),
  }),
  defineRoute({
    method: 'post',
    path: '/company-link',
    summary: 'Apply to a company with its invite code and a selfie',
    access: 'driver',
    rateLimit: INVITE_CODE_ATTEMPTS_PER_USER,
    body: companyLinkRequestSchema,
    response: { status: 201, schema: companyLinkSchema },
    handle: (context, { caller, body }) => requestLink(context, caller.userId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/company-link',
    summary: 'Unlink from the company, or dismiss its rejection',
    access: 'driver',
    response: { status: 204 },
    handle: (context, { caller }) => deleteLink(context, caller.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/company',
    summary: "Get the reviewer's company",
    access: 'reviewer',
    response: { status: 200, schema: companySchema },
    handle: (context, { caller }) => getReviewerCompany(context, caller.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/company',
    summary: 'Set the mandatory document types',
    access: 'reviewer',
    body: mandatoryTypesRequestSchema,
    response: { status: 200, schema: companySchema },
    handle: (context, { caller, body }) => updateCompany(context, caller.userId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/company/invite-code',
    summary: 'Replace the invite code',
    access: 'reviewer',
    response: { status: 200, schema: companySchema },
    handle: (context, { caller }) =>
      updateCompany(context, caller.userId, { inviteCode: generateInviteCode() }),
  }),
];
