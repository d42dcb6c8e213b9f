const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/src/__tests__/{services,theme,config}/**/*.test.ts'],
      moduleNameMapper,
    },
  ],
};
