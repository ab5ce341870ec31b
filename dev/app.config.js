const releaseConfig = require('../app.config');

module.exports = {
  ...releaseConfig,
  platforms: ['ios', 'android', 'web'],
  // Route types are generated in the repository root, which has app/.
  experiments: { typedRoutes: false },
  web: { output: 'single' },
};
