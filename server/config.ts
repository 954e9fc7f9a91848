import { z } from 'zod';

const MODEL_SETTING_NAMES = ['MODEL_BASE_URL', 'MODEL_API_KEY', 'MODEL_NAME'] as const;

const countSchema = z.coerce.number().int().positive();
const addressListSchema = z
  .string()
  .transform((text) => text.split(',').map((address) => address.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])));

const configSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    TRUSTED_PROXIES: addressListSchema.optional(),
    CORS_ORIGIN: z.url().optional(),
    SEARCH_REQUESTS_PER_MINUTE: countSchema.default(30),
    ASSISTANT_REQUESTS_PER_MINUTE: countSchema.default(6),
    MODEL_CALLS_PER_DAY: countSchema.default(2000),
    MODEL_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
    MODEL_API_KEY: z.string().optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_TOKEN_LIMIT_FIELD: z.enum(['max_tokens', 'max_completion_tokens']).optional(),
    MODEL_TOKEN_LIMIT: countSchema.default(600),
    MATERIALS_PROJECT_API_KEY: z.string().optional(),
  })
  .refine(
    (config) => new Set(MODEL_SETTING_NAMES.map((name) => config[name] === undefined)).size === 1,
    `set all of ${MODEL_SETTING_NAMES.join(', ')}, or none`,
  );

export type Config = z.infer<typeof configSchema>;

/** An empty value counts as unset, as in a copied .env.example. */
export function parseConfig(environment: Readonly<Record<string, string | undefined>>): Config {
  const result = configSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!result.success) throw new Error(`invalid settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
