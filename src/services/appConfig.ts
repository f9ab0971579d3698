import * as v from 'valibot';

const appConfigSchema = v.object({
  apiUrl: v.message(v.pipe(v.string(), v.url()), 'EXPO_PUBLIC_API_URL must be a URL'),
  oidcIssuer: v.message(v.pipe(v.string(), v.url()), 'EXPO_PUBLIC_OIDC_ISSUER must be a URL'),
  oidcClientId: v.message(
    v.pipe(v.string(), v.nonEmpty()),
    'EXPO_PUBLIC_OIDC_CLIENT_ID must be set',
  ),
});

export type AppConfig = v.InferOutput<typeof appConfigSchema>;

/** Returns the settings that Expo inlined at build time. Throws if one is missing or invalid. */
export function readAppConfig(): AppConfig {
  return v.parse(appConfigSchema, {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    oidcIssuer: process.env.EXPO_PUBLIC_OIDC_ISSUER,
    oidcClientId: process.env.EXPO_PUBLIC_OIDC_CLIENT_ID,
  });
}
