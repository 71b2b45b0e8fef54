// Compiles the server and the domain into one file. The libraries stay in node_modules.
const { buildSync } = require('esbuild');

const [entry = 'src/main.ts', outfile = 'dist/main.js'] = process.argv.slice(2);

buildSync({
  absWorkingDir: __dirname,
  entryPoints: [entry],
  outfile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  alias: { '@weftwatch/domain': '../domain/src' },
});
