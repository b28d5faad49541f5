import { z } from 'zod';
import { httpUrlSchema, limitSchema } from '../settingSchemas';

const creditSchema = z.string().trim();

const TCP_ADDRESS_ERROR = 'expected host:port';

const tcpAddressSchema = z
  .string()
  .transform(text => `tcp://${text.trim().replace(/^tcp:\/\//, '')}`)
  .pipe(z.url({ error: TCP_ADDRESS_ERROR }))
  .transform(text => new URL(text))
  .transform(url => ({ host: url.hostname.replace(/[[\]]/g, ''), port: Number(url.port) }))
  .refine(address => address.port > 0, { error: TCP_ADDRESS_ERROR });

/** A URL's query can have commas, so a comma separates only before the next URL's scheme. */
const urlListSchema = z
  .string()
  .transform(text => text.trim().split(/\s*,\s*(?=https?:)|\s+/))
  .pipe(z.array(httpUrlSchema).max(20));

export const feedSettingsShape = {
  // A radar polls 6 times a minute, so this serves several classes behind one address.
  MAX_FEED_REQUESTS_PER_MINUTE: limitSchema.default(3000),
  CACHE_DIRECTORY: z.string().default('.cache'),
  OPERATOR_CONTACT: z
    .string()
    .trim()
    .regex(/^[ -~]+$/, { error: 'expected printable ASCII characters' })
    .optional(),
  WEATHER_FORECAST_URL: httpUrlSchema.default('https://api.open-meteo.com'),
  WEATHER_MARINE_URL: httpUrlSchema.default('https://marine-api.open-meteo.com'),
  WEATHER_QUOTA_FACTOR: z.coerce.number().min(1).default(1),
  AIS_TCP_ADDRESS: tcpAddressSchema.optional(),
  AIS_CREDIT: creditSchema.default('AIS'),
  AIS_CREDIT_URL: httpUrlSchema.optional(),
  ADSB_URL: urlListSchema.optional(),
  ADSB_CREDIT: creditSchema.default('ADS-B'),
  ADSB_CREDIT_URL: httpUrlSchema.optional(),
  ORBITAL_ELEMENTS_URL: httpUrlSchema.optional(),
};

export type FeedSettings = z.infer<z.ZodObject<typeof feedSettingsShape>>;
