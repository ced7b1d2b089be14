const { name, slug, version, scheme, userInterfaceStyle, backgroundColor } =
  require('../app.json').expo;

// Native settings are omitted: builds come from the parent directory, and this one only serves JavaScript.
module.exports = {
  expo: {
    name,
    slug,
    version,
    scheme,
    userInterfaceStyle,
    backgroundColor,
    platforms: ['ios', 'android', 'web'],
  },
};
