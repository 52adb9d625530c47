const createAppConfig = require('../app.config');

// Expo resolves asset paths against this directory.
module.exports = () =>
  JSON.parse(JSON.stringify(createAppConfig()).replaceAll('"./assets/', '"../assets/'));
