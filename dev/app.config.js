const releaseConfig = require('../app.config');

module.exports = {
  ...releaseConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
