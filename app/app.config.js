/** An Android release speaks only HTTPS, unless it is built for a server without it. Debug builds allow both. */
module.exports = ({ config }) => {
  const usesCleartextTraffic = /^http:/i.test(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  return {
    ...config,
    plugins: [...config.plugins, ['expo-build-properties', { android: { usesCleartextTraffic } }]],
  };
};
