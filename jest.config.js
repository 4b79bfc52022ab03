const ES_MODULE_PACKAGES = [
  'three',
  'clipper2-ts',
  'earcut',
  'immer',
  'fast-xml-builder',
  'xml-naming',
];

module.exports = {
  projects: [
    {
      displayName: 'api',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/src/api/**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
    },
  ],
};
