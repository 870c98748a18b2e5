module.exports = (api) => ({
  presets: [['babel-preset-expo', { web: { lazyImports: () => true } }]],
  // Jest cannot run the import() calls that load screens lazily.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
