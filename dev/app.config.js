// Expo reads its entry point from package.json only, so the dev entry is a second Expo project.
module.exports = {
  name: 'Emmaus',
  slug: 'emmaus-dev',
  scheme: 'emmaus',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};
