import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const requiredTextSchema = z.string({ error: 'is required' });
const secretSchema = requiredTextSchema.min(MIN_SECRET_LENGTH, {
  error: `must be at least ${MIN_SECRET_LENGTH} characters`,
});

function createUrlSchema(...protocols: string[]) {
  return requiredTextSchema.pipe(
    z.url({
      protocol: new RegExp(`^(${protocols.join('|')})$`),
      error: `must be a URL that starts with ${protocols.map((name) => `${name}://`).join(' or ')}`,
    }),
  );
}

// fetch refuses such a URL, so every job would fail.
const httpUrlSchema = createUrlSchema('http', 'https').refine(
  (url) => !/^\w+:\/\/[^/?#]*@/.test(url),
  {
    error: 'must not contain a user name or password',
  },
);

function createIntegerSchema(min: number, max: number) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .refine((addresses) => z.array(proxyAddressSchema).safeParse(addresses).success, {
    error: 'must be a comma-separated list of IP addresses or CIDR ranges',
  });

const webhookSecretSchema = z.string().refine(
  (secret) =>
    z
      .base64()
      .min(32)
      .safeParse(secret.replace(/^whsec_/, '')).success,
  {
    error: 'must be at least 24 bytes in base64, with an optional whsec_ prefix',
  },
);

const configSchema = z
  .object({
    DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, {
      error: 'must be a URL that starts with postgres://',
    }),
    HOST: z.string().default('127.0.0.1'),
    PORT: createIntegerSchema(0, 65_535).default(4000),
    JWT_SECRET: secretSchema,
    MARKETPLACE_API_KEY: secretSchema,
    SMTP_URL: createUrlSchema('smtp', 'smtps'),
    MAIL_FROM: requiredTextSchema.regex(/\S@\S/, { error: 'must contain an email address' }),
    STORAGE_DIRECTORY: requiredTextSchema,
    AUTH_RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(60),
    TRUST_PROXY: proxyListSchema.optional(),
    PUSH_GATEWAY_URL: httpUrlSchema.optional(),
    IOS_BUNDLE_ID: z.string().optional(),
    WEBHOOK_URL: httpUrlSchema.optional(),
    WEBHOOK_SECRET: webhookSecretSchema.optional(),
  })
  .refine((config) => !config.PUSH_GATEWAY_URL || config.IOS_BUNDLE_ID, {
    path: ['IOS_BUNDLE_ID'],
    error: 'is required with PUSH_GATEWAY_URL',
  })
  .refine((config) => !config.WEBHOOK_URL || config.WEBHOOK_SECRET, {
    path: ['WEBHOOK_SECRET'],
    error: 'is required with WEBHOOK_URL',
  });

export type Config = z.infer<typeof configSchema>;

/** Throws one line per invalid variable. Values are not quoted, because several are secrets. */
export function loadConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()] as const] : [],
  );
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new Error(lines.join('\n'));
}
