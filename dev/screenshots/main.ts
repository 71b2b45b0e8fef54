import { parseArgs } from 'node:util';

import { languageSchema } from '@weftwatch/domain/contracts/members';

import { startDemoServer } from '../demo/startDemoServer';
import { devDatabaseUrl, dropDatabase, siblingUrl } from '../server/databases';
import { exitWith, SetupProblem } from '../server/setupProblem';
import { launchBrowser } from './browser';
import { PREVIEW_API_PORT, servePreview } from './preview';
import { screenSizes } from './sizes';
import { takePictures, type Sitting } from './takePictures';

const main = async () => {
  const { values } = parseArgs({
    options: {
      size: { type: 'string', multiple: true, default: Object.keys(screenSizes) },
      language: { type: 'string', default: 'en' },
      only: { type: 'string', default: '' },
    },
  });
  const sizes = values.size.filter((size): size is Sitting['size'] => size in screenSizes);
  if (sizes.length < values.size.length)
    throw new SetupProblem(`The sizes are ${Object.keys(screenSizes).join(', ')}.`);
  const choice = { language: languageSchema.parse(values.language), only: new RegExp(values.only) };

  const databaseUrl = siblingUrl(devDatabaseUrl(), 'weftwatch_screenshots');
  const browser = await launchBrowser();
  console.log('Seeding a demo mill and building the preview.');
  const [server, preview] = await Promise.all([
    startDemoServer({ databaseUrl, port: PREVIEW_API_PORT }),
    servePreview(),
  ]);

  const addresses = { previewUrl: preview.url, serverUrl: server.url };
  const missed = await Promise.all(
    sizes.map((size) => takePictures(browser, { ...addresses, ...choice, size })),
  );

  await browser.close();
  preview.stop();
  await server.stop();
  await dropDatabase(databaseUrl);
  console.log('The pictures are in screenshots/.');
  // The demo mill is alive, so a loom may have stopped just as the tour wanted it running.
  if (missed.flat().length > 0)
    throw new SetupProblem('These show only how far the tour got:', ...missed.flat());
};

main().catch(exitWith);
