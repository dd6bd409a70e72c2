const { name, slug, version, scheme, userInterfaceStyle, experiments } = require('../app.config');

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/images/icon.png' },
  experiments: { reactCompiler: experiments.reactCompiler },
};
