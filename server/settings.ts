import { z } from 'zod';
import { feedSettingsShape } from './feeds/feedSettings';
import { instructorSettingsShape } from './instructor/instructorSettings';
import { limitSchema } from './settingSchemas';

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'expected comma-separated IP addresses or CIDR ranges',
});

/** Each key is an environment variable, listed in .env.example and docs/server.md. */
export const settingsSchema = z.object({
  HOST: z
    .union([z.ipv6(), z.hostname()], { error: 'expected an IP address or a host name' })
    .default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform(text => text.split(',').map(address => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  MAX_CONNECTIONS: limitSchema.default(15_000),
  // A tenth of the 32⁴ codes, so that drawing an unused one stays fast.
  MAX_CHALLENGES: limitSchema.max(100_000).default(2000),
  MAX_CHALLENGES_PER_ADDRESS: limitSchema.default(400),
  MAX_FAILED_JOINS_PER_MINUTE: limitSchema.default(200),
  ...instructorSettingsShape,
  ...feedSettingsShape,
});

export type Settings = z.infer<typeof settingsSchema>;

/** Treats an empty variable as unset. Throws an error that names each invalid variable. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const entries = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = settingsSchema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  // A value can be a secret, so it is not quoted.
  const lines = result.error.issues.map(
    issue => `Invalid environment variable ${String(issue.path[0])}: ${issue.message}`,
  );
  throw new Error(lines.join('\n'));
}
