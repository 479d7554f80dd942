// Adds to app.json what depends on the operator's own server.
const linkPaths = require('./link-paths.json');

/** Phones hand an app only links over HTTPS on the default port. */
function linkHost() {
  const address = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!address) return undefined;
  const { protocol, hostname, port } = new URL(address);
  return protocol === 'https:' && !port ? hostname : undefined;
}

module.exports = ({ config }) => {
  const host = linkHost();
  if (!host) return config;
  const sharedLinks = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: linkPaths.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [sharedLinks] },
  };
};
