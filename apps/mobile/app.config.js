const LINK_PATH_PREFIXES = ['/c/', '/g/', '/l/', '/u/'];

/** Adds the settings that depend on APP_DOMAIN, the host of the server's PUBLIC_BASE_URL, to app.json. */
module.exports = function addDomainSettings({ config }) {
  const domain = process.env.APP_DOMAIN;
  if (!domain) return config;
  if (!/^[a-z\d-]+(\.[a-z\d-]+)+$/.test(domain)) {
    throw new Error(`APP_DOMAIN must be a lower-case host name without a scheme; got "${domain}"`);
  }

  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${domain}`, `webcredentials:${domain}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: LINK_PATH_PREFIXES.map((pathPrefix) => ({
            scheme: 'https',
            host: domain,
            pathPrefix,
          })),
        },
      ],
    },
  };
};
