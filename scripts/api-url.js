/** The iOS simulator shares the host's loopback address; `npm run android` forwards the port with adb. */
const DEBUG_API_URL = 'http://localhost:8000';

/**
 * Returns the API's address for a phone build, without a trailing slash.
 * @param {string | undefined} configuredUrl
 * @param {boolean} isRelease
 * @returns {string}
 */
function resolveApiUrl(configuredUrl, isRelease) {
  const apiUrl = configuredUrl || (isRelease ? '' : DEBUG_API_URL);
  const allowedSchemes = isRelease ? ['https://'] : ['https://', 'http://'];
  if (!URL.canParse(apiUrl) || !allowedSchemes.some((scheme) => apiUrl.startsWith(scheme))) {
    throw new Error(
      `PRITCHEL_API_URL must be an ${allowedSchemes.join(' or ')} URL in a ${isRelease ? 'release' : 'debug'} build; got "${apiUrl}".`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

module.exports = { resolveApiUrl };
