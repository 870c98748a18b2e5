module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run the import() calls that load screens lazily.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
