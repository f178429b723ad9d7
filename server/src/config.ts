import {z} from 'zod';

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({protocol, error: `expected a URL such as ${example}`});
}

const positiveInteger = z.coerce.number().int().positive();

const origin = z
  .string()
  .refine(
    value => URL.canParse(value) && new URL(value).origin === value,
    'expected origins such as https://example.com, without a path',
  );

export const databaseConfigSchema = z.object({
  DATABASE_URL: createUrlSchema(
    /^postgres(ql)?$/,
    'postgres://user:password@host:5432/pelletry',
  ),
});

export const configSchema = databaseConfigSchema.extend({
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z
    .string('expected a sender such as Pelletry <no-reply@example.com>')
    .includes('@'),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  CORS_ORIGINS: z
    .string()
    .transform(list => list.split(',').map(value => value.trim()))
    .pipe(z.array(origin))
    .default([]),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
  RATE_LIMIT_AUTH_PER_HOUR: positiveInteger.default(1000),
  RATE_LIMIT_MAIL_PER_HOUR: positiveInteger.default(100),
  RATE_LIMIT_DATA_PER_HOUR: positiveInteger.default(200_000),
  MAX_RECORDS_PER_ACCOUNT: positiveInteger.default(250_000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

export type Config = z.infer<typeof configSchema>;

/** Treats an empty variable as unset. The error names variables, not values. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.infer<Schema> {
  const variables = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${String(issue.path[0])}: ${issue.message}`,
    );
    throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
  }
  return result.data;
}
