import swagger, {type SwaggerTransform} from '@fastify/swagger';
import {
  citySchema,
  currentUserSchema,
  endpoints,
  errorResponseSchema,
  LIMITS,
  messageSchema,
  notificationSchema,
  placeSchema,
  planDetailSchema,
  planSchema,
  profileSchema,
  userSummarySchema,
} from '@nowish/contract';
import type {FastifyInstance, FastifySchema} from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {version} from '../../package.json';
import {createAccessHook} from './registerEndpoint';

const NAMED_SCHEMAS = {
  City: citySchema,
  CurrentUser: currentUserSchema,
  ErrorResponse: errorResponseSchema,
  Message: messageSchema,
  Notification: notificationSchema,
  Place: placeSchema,
  Plan: planSchema,
  PlanDetail: planDetailSchema,
  Profile: profileSchema,
  UserSummary: userSummarySchema,
};

/** What an endpoint's declaration cannot express: another content type, or a second status. */
const SCHEMA_OVERRIDES: Record<string, FastifySchema & {response?: object}> = {
  createPlan: {response: {200: planDetailSchema}},
  getPlanCalendar: {response: {200: {content: {'text/calendar': {schema: z.string()}}}}},
  uploadPhoto: {
    consumes: ['multipart/form-data'],
    body: z.object({file: z.file().max(LIMITS.photo.maxUploadBytes).describe('JPEG, PNG or HEIC')}),
  },
};

const schemaRegistry = z.registry<{id?: string}>();
for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) schemaRegistry.add(schema, {id});
const convertSchemas = createJsonSchemaTransform({schemaRegistry});

/** Documents the routes that have a summary, which omits the HTML pages and the metrics. */
const describeRoute: SwaggerTransform = input => {
  const {schema = {}, url, route} = input;
  const [operationId = schema.operationId] =
    Object.entries(endpoints).find(
      ([, {method, path}]) => method === route.method && path === url,
    ) ?? [];
  const overrides = SCHEMA_OVERRIDES[operationId ?? ''];
  const response = {
    ...(schema.response as object),
    ...overrides?.response,
    default: errorResponseSchema,
  };
  return convertSchemas({
    ...input,
    schema: {...schema, ...overrides, operationId, response, hide: !schema.summary},
  });
};

/** Serves the OpenAPI document of every route that is registered after this call. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Nowish API', version},
      servers: [{url: app.serverContext.config.publicUrl}],
      components: {securitySchemes: {bearerAuth: {type: 'http', scheme: 'bearer'}}},
    },
    transform: describeRoute,
    transformObject: createJsonSchemaTransformObject({schemaRegistry}),
  });
  app.get('/openapi.json', {onRequest: createAccessHook('public')}, () => app.swagger());
}
