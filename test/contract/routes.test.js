import { readFileSync } from 'node:fs';

import { ROUTE_NAMES } from '../fakeApi/router.mjs';

it("has the same routes in the fake API as in the server's OpenAPI document", () => {
  const { paths } = JSON.parse(readFileSync(`${__dirname}/../../server/openapi.json`, 'utf8'));
  const serverRoutes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );

  expect(ROUTE_NAMES.toSorted()).toEqual(serverRoutes.toSorted());
});
