import { FILE_MIME_TYPES, integerTextSchema, uploadedFileSchema } from '@vigenta/core';
import * as v from 'valibot';
import { defineRoute, idParamsSchema } from '../../platform/http/route';
import { getFileContent, getPdfPage, getThumbnail } from './downloads';
import { storeUpload } from './uploads';

export const fileRoutes = [
  defineRoute({
    method: 'post',
    path: '/files',
    summary: 'Upload a page or a selfie. It is deleted unless attached within 24 hours',
    access: 'driver',
    hasUpload: true,
    response: { status: 201, schema: uploadedFileSchema },
    handle: (context, { caller, upload }) => storeUpload(context, caller.userId, upload),
  }),
  defineRoute({
    method: 'get',
    path: '/files/:id',
    summary: 'Download a file',
    access: 'user',
    params: idParamsSchema,
    response: { status: 200, mimeTypes: FILE_MIME_TYPES },
    handle: (context, { caller, params }) => getFileContent(context, caller.userId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/files/:id/thumbnail',
    summary: 'Get a thumbnail of an image, or of the first page of a PDF',
    access: 'user',
    params: idParamsSchema,
    response: { status: 200, mimeTypes: ['image/jpeg'] },
    handle: (context, { caller, params }) => getThumbnail(context, caller.userId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/files/:id/pages/:page',
    summary: 'Render one page of a PDF, counted from 1',
    access: 'user',
    params: v.object({ ...idParamsSchema.entries, page: v.pipe(integerTextSchema, v.minValue(1)) }),
    response: { status: 200, mimeTypes: ['image/jpeg'] },
    handle: (context, { caller, params }) =>
      getPdfPage(context, caller.userId, params.id, params.page),
  }),
];
