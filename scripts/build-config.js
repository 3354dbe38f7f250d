/** @typedef {Record<string, string | undefined>} Environment */
/** @typedef {import('@react-native/metro-config').MetroConfig} MetroConfig */

/** The environment variables that Babel inlines into src/config.ts. */
const INLINED_VARIABLES = ['PLACARD_API_URL', 'PLACARD_LINK_URL'];

const HTTPS_HOST = 'https://[a-z0-9-]+(\\.[a-z0-9-]+)*';
const API_URL_PATTERN = new RegExp(`^${HTTPS_HOST}(:\\d+)?(/[^\\s?#]*)?$`);
// App links are verified per host on port 443, and the intent filter matches /p/ at the root.
const LINK_URL_PATTERN = new RegExp(`^${HTTPS_HOST}/?$`);

/**
 * Returns why `environment` cannot build a release, or null if it can.
 * @param {Environment} environment
 * @returns {string | null}
 */
function findReleaseError(environment) {
  const apiUrl = environment.PLACARD_API_URL ?? '';
  const linkUrl = environment.PLACARD_LINK_URL || apiUrl;
  if (!API_URL_PATTERN.test(apiUrl)) {
    return `A release bundle requires PLACARD_API_URL to be an https URL with a lowercase host and no query; got ${JSON.stringify(apiUrl)}`;
  }
  if (!LINK_URL_PATTERN.test(linkUrl)) {
    return `A release bundle requires PLACARD_LINK_URL (default: PLACARD_API_URL) to be an https URL with a lowercase host and no port or path; got ${JSON.stringify(linkUrl)}`;
  }
  return null;
}

/**
 * Returns `config` with release validation and a cache key for the inlined variables.
 * @param {MetroConfig} config
 * @param {Environment} environment
 * @returns {MetroConfig}
 */
function withBuildConfig(config, environment) {
  const inlinedValues = INLINED_VARIABLES.map(name => environment[name]);
  return {
    ...config,
    // Metro's transform cache ignores the environment and would keep the previous values.
    cacheVersion: JSON.stringify([config.cacheVersion, ...inlinedValues]),
    transformer: {
      ...config.transformer,
      async getTransformOptions(entryPoints, options, getDependenciesOf) {
        const message = options.dev ? null : findReleaseError(environment);
        if (message) {
          // The CLI prints `stack` after the message, which is noise for a configuration error.
          throw Object.assign(new Error(message), { stack: '' });
        }
        return config.transformer.getTransformOptions(
          entryPoints,
          options,
          getDependenciesOf,
        );
      },
    },
  };
}

module.exports = { INLINED_VARIABLES, withBuildConfig };
