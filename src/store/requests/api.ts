import {endpoints, type Endpoint, type EndpointArgs, type EndpointResponse} from '@nowish/contract';
import {createRequest, type Request} from './createRequest';

type Endpoints = typeof endpoints;
type EndpointRequests = {
  [Name in keyof Endpoints]: Request<
    EndpointArgs<Endpoints[Name]>,
    EndpointResponse<Endpoints[Name]>
  >;
};

/** One request for each endpoint of the contract. */
export const api = Object.fromEntries(
  Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => [
    name,
    createRequest(`api/${name}`, ({apiClient}, args: EndpointArgs<Endpoint>) =>
      apiClient.request(endpoint, args),
    ),
  ]),
) as Record<string, Request> as EndpointRequests;
