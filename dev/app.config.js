const { expo } = require('../app.json');

// Paths in app.json are relative to the repository root, one directory above this project.
const rootConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...rootConfig,
  platforms: [...rootConfig.platforms, 'web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
};
