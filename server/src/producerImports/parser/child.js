import { ImportError } from './importError.js';
import { parseProducerFile } from './parseProducerFile.js';

const sendResult = (result) => process.send(result, () => process.disconnect());

process.on('message', async (bytes) => {
  try {
    sendResult({ parsedFile: await parseProducerFile(bytes) });
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    sendResult({ error: { code: error.code, message: error.message } });
  }
});
