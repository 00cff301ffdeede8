const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  web: { ...expo.web, favicon: `../${expo.web.favicon}` },
  extra: { router: { sitemap: false } },
  experiments: { reactCompiler: expo.experiments.reactCompiler },
};
