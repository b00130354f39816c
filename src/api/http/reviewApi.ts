import {
  companySchema,
  driverDetailSchema,
  driverPageSchema,
  fleetOverviewSchema,
  reviewQueuePageSchema,
  type ReviewRequest,
} from '@vigenta/core';
import { fromByteArray } from 'base64-js';
import * as v from 'valibot';
import type { ImageRequest, ReviewApi } from '../backend';
import type { HttpClient } from './httpClient';

const jsonObjectSchema = v.object({});

function getImageUrl({ fileId, variant }: ImageRequest): string {
  if (variant === 'original') return `/files/${fileId}`;
  if (variant === 'thumbnail') return `/files/${fileId}/thumbnail`;
  return `/files/${fileId}/pages/${variant.pdfPage}`;
}

export function createReviewApi(client: HttpClient): ReviewApi {
  async function sendDecision(url: string, data: ReviewRequest): Promise<void> {
    await client.requestJson(jsonObjectSchema, { method: 'POST', url, data });
  }

  return {
    getCompany: () => client.requestJson(companySchema, { method: 'GET', url: '/company' }),
    saveMandatoryTypes: (mandatoryTypes) =>
      client.requestJson(companySchema, {
        method: 'PUT',
        url: '/company',
        data: { mandatoryTypes },
      }),
    replaceInviteCode: () =>
      client.requestJson(companySchema, { method: 'POST', url: '/company/invite-code' }),
    getFleetOverview: () =>
      client.requestJson(fleetOverviewSchema, { method: 'GET', url: '/company/overview' }),
    listDrivers: (params) =>
      client.requestJson(driverPageSchema, { method: 'GET', url: '/company/drivers', params }),
    getDriver: (driverId) =>
      client.requestJson(driverDetailSchema, {
        method: 'GET',
        url: `/company/drivers/${driverId}`,
      }),
    listReviewQueue: (offset) =>
      client.requestJson(reviewQueuePageSchema, {
        method: 'GET',
        url: '/company/review-queue',
        params: { offset },
      }),
    reviewDocument: (documentId, request) =>
      sendDecision(`/documents/${documentId}/review`, request),
    reviewDriver: (driverId, request) =>
      sendDecision(`/company/drivers/${driverId}/review`, request),
    removeDriver: (driverId) =>
      client.requestEmpty({ method: 'DELETE', url: `/company/drivers/${driverId}` }),
    async getImageDataUri(request) {
      const { bytes, mime } = await client.requestFile(getImageUrl(request));
      return `data:${mime};base64,${fromByteArray(bytes)}`;
    },
  };
}
