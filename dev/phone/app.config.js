const shipped = require('../../app.json');

// The shipped config names its pictures and plugins from the repository's root.
const { expo } = JSON.parse(JSON.stringify(shipped).replaceAll('"./', '"../../'));

module.exports = { ...expo, platforms: [...expo.platforms, 'web'] };
