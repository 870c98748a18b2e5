const alias = { '^@/(.*)$': '<rootDir>/src/$1' };

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phone.ts'],
  moduleNameMapper: {
    ...alias,
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1',
  },
});

// .test.ts files are plain logic and run once; .test.tsx files run as each phone.
module.exports = {
  testTimeout: 60_000,
  projects: [
    { displayName: 'logic', testMatch: ['<rootDir>/test/**/*.test.ts'], moduleNameMapper: alias },
    onPhone('ios'),
    onPhone('android'),
  ],
};
