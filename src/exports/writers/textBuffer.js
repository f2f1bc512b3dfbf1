/**
 * Collects a text file as UTF-8. One string would take twice the memory, and the file system
 * library would then have to encode all of it in a single blocking call.
 * @returns {{appendText: (text: string) => void, buildFile: (header: string, footer: string) => Uint8Array}}
 */
export const createTextBuffer = () => {
  const encoder = new TextEncoder();
  const chunks = [];

  const appendText = (text) => {
    chunks.push(encoder.encode(text));
  };

  const buildFile = (header, footer) => {
    const parts = [encoder.encode(header), ...chunks, encoder.encode(footer)];
    const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
    let offset = 0;
    for (const part of parts) {
      bytes.set(part, offset);
      offset += part.length;
    }
    return bytes;
  };

  return { appendText, buildFile };
};
