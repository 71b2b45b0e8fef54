import { writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';

import { buildDocument, DOCUMENT_PATH } from './document';

const main = async () => {
  const options = { ...(await resolveConfig(DOCUMENT_PATH)), filepath: DOCUMENT_PATH };
  await writeFile(DOCUMENT_PATH, await format(JSON.stringify(buildDocument()), options));
  console.log('Wrote docs/openapi.json');
};

main().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
