const shipped = require('../../app.json');

// The shipped config names its pictures from the repository's root.
const { expo } = JSON.parse(JSON.stringify(shipped).replaceAll('./assets/', '../../assets/'));

module.exports = { ...expo, platforms: [...expo.platforms, 'web'] };
