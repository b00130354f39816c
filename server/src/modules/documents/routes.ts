import {
  createAddDocumentRequestSchema,
  createEditDocumentRequestSchema,
  deleteDocumentQuerySchema,
  documentListSchema,
  documentSchema,
} from '@vigenta/core';
import { defineRoute, idParamsSchema } from '../../platform/http/route';
import { getReadableDocument, listDocumentRecords } from './queries';
import { addDocument, deleteDocument, editDocument } from './service';

export const documentRoutes = [
  defineRoute({
    method: 'get',
    path: '/documents',
    summary: "List the driver's documents, archived versions included",
    access: 'driver',
    response: { status: 200, schema: documentListSchema },
    handle: async ({ database }, { caller }) => ({
      documents: await listDocumentRecords(database.manager, caller.userId, null),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/documents',
    summary: 'Add a document, or renew the one in replacesId. Repeating an id is harmless',
    access: 'driver',
    body: createAddDocumentRequestSchema,
    response: { status: 201, schema: documentSchema },
    handle: (context, { caller, body }) => addDocument(context, caller.userId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/documents/:id',
    summary: 'Get one version of a document',
    access: 'user',
    params: idParamsSchema,
    response: { status: 200, schema: documentSchema },
    handle: (context, { caller, params }) => getReadableDocument(context, caller.userId, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/documents/:id',
    summary: 'Edit a current document. Changing anything but the notes resets its review',
    access: 'driver',
    params: idParamsSchema,
    body: createEditDocumentRequestSchema,
    response: { status: 200, schema: documentSchema },
    handle: (context, { caller, params, body }) =>
      editDocument(context, caller.userId, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/documents/:id',
    summary:
      'Delete one version or every version of a document, with the files. A deleted id cannot be added again',
    access: 'driver',
    params: idParamsSchema,
    query: deleteDocumentQuerySchema,
    response: { status: 204 },
    handle: (context, { caller, params, query }) =>
      deleteDocument(context, caller.userId, params.id, query.scope),
  }),
];
