import type {Context} from 'hono';
import {z} from 'zod';
import openApi from '../../server/openapi.json';
import {createApiError} from './errors';
import type {Schemas} from './state';

const validatorsByName = new Map<keyof Schemas, z.ZodType>();

function getValidator(name: keyof Schemas): z.ZodType {
  const jsonSchema = openApi.components.schemas[name];
  const validator =
    validatorsByName.get(name) ??
    z.fromJSONSchema(jsonSchema as z.core.JSONSchema.JSONSchema);
  validatorsByName.set(name, validator);
  return validator;
}

/**
 * Validates the JSON body against the OpenAPI schema `name` and drops unknown fields.
 * Rules that the file states only in a description, such as date limits, are not checked.
 */
export async function readBody<Name extends keyof Schemas>(
  context: Context,
  name: Name,
): Promise<Schemas[Name]> {
  const body = await context.req.json().catch(() => ({}));
  if (typeof body.email === 'string') {
    body.email = body.email.trim().toLowerCase();
  }
  const {data, error} = getValidator(name).safeParse(body);
  if (error) {
    const causes = error.issues.map(issue => [issue.path[0], issue.message]);
    throw createApiError('validation_failed', Object.fromEntries(causes));
  }
  const {properties} = openApi.components.schemas[name];
  return Object.fromEntries(
    Object.entries(data as object).filter(([key]) => key in properties),
  ) as Schemas[Name];
}
