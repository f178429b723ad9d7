/**
 * Returns the value of PELLETRY_API_URL without a trailing slash, or undefined
 * for a development build that has none. Throws on an unusable value.
 */
function parseApiUrl(value, isRelease) {
  if (!value && !isRelease) {
    return undefined;
  }
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  const url = URL.parse(value);
  if (!url || !protocols.includes(url.protocol)) {
    throw new Error(
      `PELLETRY_API_URL must be an ${protocols.join(' or ')} URL in a ` +
        `${isRelease ? 'release' : 'development'} build, such as ` +
        `https://api.example.com, but is ${value ? `"${value}"` : 'not set'}.`,
    );
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

/** Babel plugin that replaces `process.env.PELLETRY_API_URL` with its validated value. */
module.exports = function inlineApiUrl(api) {
  const isRelease = !api.env('development');
  return {
    name: 'inline-api-url',
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern('process.env.PELLETRY_API_URL')) {
          const apiUrl = parseApiUrl(process.env.PELLETRY_API_URL, isRelease);
          path.replaceWith(api.types.valueToNode(apiUrl));
        }
      },
    },
  };
};
