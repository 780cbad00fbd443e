import {z} from 'zod';
import {legalDocumentIdSchema, legalDocumentSchema, operatorSchema} from '../schemas/legal';
import type {EndpointGroup} from './endpoint';

export const legalEndpoints = {
  getLegalDocument: {
    method: 'GET',
    path: '/legal/:documentId',
    summary: 'Read the content of a public legal page',
    access: 'public',
    params: z.object({documentId: legalDocumentIdSchema}),
    response: legalDocumentSchema,
  },
  getOperator: {
    method: 'GET',
    path: '/operator',
    summary: 'Read the name and support address of the operator',
    access: 'public',
    response: operatorSchema,
  },
} as const satisfies EndpointGroup;
