module.exports = require('./tools/create-metro-config')(__dirname);
