import { createPhoto, runConcurrently } from './support/fixtures.js';
import { setUpHarness } from './support/harness.js';
import { countPdfPhotos, extractPdfText } from './support/pdf.js';

const harness = setUpHarness();
let company;
let producer;

beforeAll(async () => {
  company = await harness.createCompany();
  producer = await company.admin.addProducer({ email: null });
});

const issueAndDownload = async (overrides) => {
  const { pdfUrl } = await company.issueReceipt({ producerId: producer.id, ...overrides });
  return (await company.admin.get(pdfUrl).expect('Content-Type', 'application/pdf')).body;
};

const createWeighingWithPhoto = async (size) => {
  const { checksum } = await company.admin.uploadPhoto(await createPhoto(size));
  return { photoChecksum: checksum, readKg: 520, readConfidence: 0.99, readState: 'read' };
};

it('prints the final number and the provisional one', async () => {
  const pdf = await issueAndDownload({
    issuedAt: '2001-06-01T10:00:00.000Z',
    provisionalNumber: 'K7Q-2001-0143',
  });

  const text = await extractPdfText(pdf);

  expect(text).toContain('R-2001-0001');
  expect(text).toContain('K7Q-2001-0143');
});

it('prints every letter of a Greek name', async () => {
  const pdf = await issueAndDownload({ snapshot: { producer: { name: 'Ψωμάς-Παπαϊωάννου Ώρα' } } });

  expect(await extractPdfText(pdf)).toContain('Ψωμάς-Παπαϊωάννου Ώρα');
});

it('includes the photos that have arrived so far', async () => {
  const weighings = [await createWeighingWithPhoto(), { photoChecksum: 'a'.repeat(64) }];

  expect(countPdfPhotos(await issueAndDownload({ weighings }))).toBe(1);
});

it('downscales 200 photos to keep the file under 15 MB', async () => {
  const weighings = [];
  while (weighings.length < 200) {
    const size = { width: 500, height: 400 };
    weighings.push(...(await runConcurrently(4, () => createWeighingWithPhoto(size))));
  }

  const pdf = await issueAndDownload({ weighings });

  expect(countPdfPhotos(pdf)).toBe(200);
  expect(pdf.length).toBeLessThan(15_000_000);
});
