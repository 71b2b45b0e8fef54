module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Leaves the Paper controls that we do not use out of a release.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
