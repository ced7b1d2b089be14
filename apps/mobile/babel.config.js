/** These register Jest hooks when they load, which has to happen before a test starts. */
const EAGER_IMPORT_PATTERN = /^@testing-library\/|\/testing\//;

module.exports = function configureBabel(api) {
  // Jest loads every module again for each test file, and one file uses a small part of the app.
  const testOptions = { lazyImports: (specifier) => !EAGER_IMPORT_PATTERN.test(specifier) };
  return { presets: [['babel-preset-expo', api.env('test') ? testOptions : {}]] };
};
