const { projects } = require('./jest.config');

module.exports = {
  testTimeout: 240_000,
  maxWorkers: '100%',
  projects: projects
    .filter(({ preset }) => preset)
    .map((phone) => ({
      ...phone,
      testMatch: ['<rootDir>/test/layout/*.layout.tsx'],
      testEnvironment: '<rootDir>/test/layout/environment.mjs',
    })),
};
