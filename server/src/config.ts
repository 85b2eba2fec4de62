import { z } from 'zod'

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4310),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug']).default('info'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(120),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CORS_ORIGIN: z.union([z.literal('*'), z.url()], 'must be * or an origin').optional(),
})

export type Config = z.infer<typeof environmentSchema>

/**
 * Validates the environment. An empty variable counts as unset. The error names each invalid
 * variable but not its value, because DATABASE_URL contains a password.
 */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '')
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries))
  if (result.success) return result.data

  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`)
  throw new Error(`Invalid configuration. ${problems.join('; ')}`)
}
