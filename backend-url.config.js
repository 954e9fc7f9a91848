const { z } = require('zod');

const backendUrlSchema = z
  .string()
  .regex(/^https:\/\/[^\s?#@]+$/)
  .pipe(z.url({ hostname: z.regexes.domain }));

/**
 * Fails an EAS build without a valid address. In development it may be a plain http address, or be left out.
 * @param {Record<string, string | undefined>} environment
 */
exports.assertBackendUrl = ({ EXPO_PUBLIC_BACKEND_URL: url, EAS_BUILD, EAS_BUILD_PROFILE }) => {
  if (!EAS_BUILD || EAS_BUILD_PROFILE === 'development') return;
  if (!backendUrlSchema.safeParse(url).success)
    throw new Error('EXPO_PUBLIC_BACKEND_URL must be an https URL with a domain name and no credentials or query');
};
