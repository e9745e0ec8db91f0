require('tsx/cjs');

const { parseAppConfig } = require('./config/parseAppConfig');

// An invalid URL fails the build here, instead of the launch on a phone.
parseAppConfig(process.env);

module.exports = ({ config }) => config;
