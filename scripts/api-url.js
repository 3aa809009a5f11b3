/**
 * Returns the API's address for a phone build, without a trailing slash.
 * @param {Record<string, string | undefined>} environment
 * @param {boolean} isRelease
 * @returns {string}
 */
function resolveApiUrl(environment, isRelease) {
  const debugUrl = `http://localhost:${environment.PRITCHEL_API_PORT ?? 8000}`;
  const apiUrl = environment.PRITCHEL_API_URL || (isRelease ? '' : debugUrl);
  const allowedSchemes = isRelease ? ['https://'] : ['https://', 'http://'];
  if (!URL.canParse(apiUrl) || !allowedSchemes.some((scheme) => apiUrl.startsWith(scheme))) {
    throw new Error(
      `PRITCHEL_API_URL must be an ${allowedSchemes.join(' or ')} URL in a ${isRelease ? 'release' : 'debug'} build; got "${apiUrl}".`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

module.exports = { resolveApiUrl };
