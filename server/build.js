// Compiles the server and the domain into one file. The libraries stay in node_modules.
const { buildSync } = require('esbuild');

buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  alias: { '@weftwatch/domain': '../domain/src' },
  // Sequelize names a model after its class.
  keepNames: true,
});
