import type {z} from 'zod';

/** `account` admits a session before Profile setup is complete; `member` requires the profile. */
export type AccessLevel = 'public' | 'account' | 'member' | 'moderator';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: AccessLevel;
  /** On a public endpoint: a caller who has a session sends it, and the response depends on it. */
  isSessionOptional?: true;
  /** Defaults to 200. */
  status?: 201 | 202 | 204;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response?: z.ZodType;
}

export type EndpointGroup = Record<string, Endpoint>;

type RequestPart = 'params' | 'query' | 'body';

/** A body whose fields are all optional can be omitted. */
type OptionalPart<E extends Endpoint> = E extends {body: z.ZodType}
  ? object extends z.input<E['body']>
    ? 'body'
    : never
  : never;

/** The request as a client writes it. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in Exclude<RequestPart, OptionalPart<E>> & keyof E]: z.input<E[Part]>;
} & {[Part in OptionalPart<E> & keyof E]?: z.input<E[Part]>};

type PartInput<E extends Endpoint, Part extends RequestPart> = E[Part] extends z.ZodType
  ? z.input<E[Part]>
  : unknown;

/** The path parameters and the query or body of a request, in one object. */
export type EndpointArgs<E extends Endpoint> = E extends
  {params: z.ZodType} | {query: z.ZodType} | {body: z.ZodType}
  ? PartInput<E, 'params'> & PartInput<E, 'query'> & PartInput<E, 'body'>
  : void;

/** The request after validation, normalisation and defaults. */
export type ParsedEndpointRequest<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = E extends {response: z.ZodType}
  ? z.output<E['response']>
  : void;

/** Substitutes `params` for the `:name` segments of the endpoint's path. */
export function buildEndpointPath(endpoint: Endpoint, params: Record<string, string> = {}): string {
  return endpoint.path.replace(/:(\w+)/g, (_segment, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}
