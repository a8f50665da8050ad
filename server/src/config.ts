import { pickBy } from 'es-toolkit';
import { z } from 'zod';
import type { FlexiSettings } from './payroll/flexi-http';

const MIN_JWT_SECRET_LENGTH = 32;

// Messages never include the received value, because it may hold a password.
export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const serverVariablesSchema = databaseConfigSchema.extend({
  JWT_SECRET: z
    .string('is required')
    .min(MIN_JWT_SECRET_LENGTH, `must have at least ${MIN_JWT_SECRET_LENGTH} characters`),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  /** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  TRUST_PROXY: z.string().default('loopback'),
  /** The origin of ABRA Flexi. Without it, companies export payroll as files. */
  FLEXI_URL: z
    .string()
    .regex(/^https?:\/\/[^@/?#\s]+\/?$/, 'must be an origin such as https://company.flexibee.eu')
    .optional(),
  FLEXI_USERNAME: z.string().optional(),
  FLEXI_PASSWORD: z.string().optional(),
});
export type ServerConfig = z.infer<typeof serverVariablesSchema>;

export function getFlexiSettings(config: ServerConfig): FlexiSettings | null {
  const { FLEXI_URL: url, FLEXI_USERNAME: username, FLEXI_PASSWORD: password } = config;
  return url && username && password ? { url, username, password } : null;
}

export const serverConfigSchema = serverVariablesSchema.refine(
  config =>
    getFlexiSettings(config) !== null ||
    !(config.FLEXI_URL || config.FLEXI_USERNAME || config.FLEXI_PASSWORD),
  { path: ['FLEXI_URL'], error: 'must be set together with FLEXI_USERNAME and FLEXI_PASSWORD' },
);

/** Parses `environment`, in which an empty variable counts as unset. Throws a one-line error. */
export function parseConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const result = schema.safeParse(pickBy(environment, value => value !== ''));
  if (!result.success) {
    throw new Error(
      result.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`).join('; '),
    );
  }
  return result.data;
}
