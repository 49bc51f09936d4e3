const ES_MODULES = 'burnt|uuid|d3-.*|internmap|supercluster|kdbush|lucide-react-native';

function project(platform) {
  const preset = `jest-expo/${platform}`;
  const base = require(`${preset}/jest-preset`);
  const [ignored, ...alsoIgnored] = base.transformIgnorePatterns;
  return {
    preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['./test/support/setup.ts'],
    transform: { '\\.mjs$': base.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [ignored.replace('(?!(', `(?!(${ES_MODULES}|`), ...alsoIgnored],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, maxWorkers: 2 };
