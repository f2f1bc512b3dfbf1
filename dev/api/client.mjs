/**
 * @typedef {object} ApiClient
 * @property {(method: string, path: string, body?: object, headers?: object) => Promise<Response>} send
 *   Resolves for any status.
 * @property {(method: string, path: string, body?: object) => Promise<object | null>} request
 *   Resolves to the JSON body. Rejects with an error that has `status` and `code`.
 * @property {(weighingId: string, photo: Uint8Array) => Promise<{checksum: string}>} uploadPhoto
 * @property {() => Promise<CompanyData>} pullAll
 */

/**
 * @typedef {object} CompanyData
 * @property {import('@kantari/core').Company} company
 * @property {import('@kantari/core').Product[]} products In catalogue order.
 * @property {import('@kantari/core').Producer[]} producers
 * @property {import('@kantari/core').Receipt[]} receipts
 */

// A row that changes during the pull appears on two pages, and the later one wins.
const mergeRows = (pages, key) => [
  ...new Map(pages.flatMap((page) => page[key]).map((row) => [row.id, row])).values(),
];

/**
 * @param {string} serverUrl
 * @param {string} [token]
 * @returns {ApiClient}
 */
export const createApiClient = (serverUrl, token) => {
  const send = (method, path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${serverUrl}${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  };

  const request = async (method, path, body) => {
    const response = await send(method, path, body);
    const { status } = response;
    const result = status === 204 ? null : await response.json();
    if (response.ok) return result;

    const message = `${method} ${path} returned ${status}: ${JSON.stringify(result)}`;
    throw Object.assign(new Error(message), { status, code: result.code });
  };

  const uploadPhoto = (weighingId, photo) => {
    const form = new FormData();
    form.append('photo', new Blob([photo], { type: 'image/jpeg' }), 'photo.jpg');
    return request('POST', `/weighings/${weighingId}/photo`, form);
  };

  const pullAll = async () => {
    const pages = [];
    do {
      pages.push(await request('GET', `/sync?since=${pages.at(-1)?.cursor ?? 0}`));
    } while (pages.at(-1).hasMore);

    return {
      company: pages.findLast((page) => page.company).company,
      products: mergeRows(pages, 'products').sort(
        (left, right) => left.sortIndex - right.sortIndex,
      ),
      producers: mergeRows(pages, 'producers'),
      receipts: mergeRows(pages, 'receipts'),
    };
  };

  return { send, request, uploadPhoto, pullAll };
};
