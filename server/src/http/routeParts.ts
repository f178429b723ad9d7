import type {z} from '@hono/zod-openapi';
import {apiErrorSchema, getErrorStatus, type ErrorCode} from './errors.js';

interface JsonContent<Schema> {
  content: {'application/json': {schema: Schema}};
}

type JsonResponse<Schema> = JsonContent<Schema> & {description: string};
type ErrorResponses = Record<
  ReturnType<typeof getErrorStatus>,
  JsonResponse<typeof apiErrorSchema>
>;

export const BEARER_SECURITY = [{bearerAuth: []}];

/** Errors of every route that takes a JSON body. */
export const BODY_ERRORS: ErrorCode[] = [
  'validation_failed',
  'payload_too_large',
  'unsupported_media_type',
];

export function describeBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & {required: true} {
  // Without `required`, a request that has no body skips validation.
  return {required: true, content: {'application/json': {schema}}};
}

export function describeResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonResponse<Schema> {
  return {description, content: {'application/json': {schema}}};
}

/** Declares one response for each status among `routeCodes`, 429 and 503. */
export function describeErrors(...routeCodes: ErrorCode[]): object {
  const codes = [...routeCodes, 'rate_limited', 'service_unavailable'] as const;
  const responses: Partial<ErrorResponses> = {};
  for (const status of new Set(codes.map(getErrorStatus))) {
    const statusCodes = codes.filter(code => getErrorStatus(code) === status);
    responses[status] = describeResponse(
      apiErrorSchema,
      statusCodes.join(', '),
    );
  }
  return responses;
}
