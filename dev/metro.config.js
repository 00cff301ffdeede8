const path = require('node:path');
const createMetroConfig = require('../tools/create-metro-config');

module.exports = { ...createMetroConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
