import { buildReceipt, correctReceipt } from '@kantari/core/test/builders';

/** A corrected one-bin receipt in which every exported field has a value. */
export const DETAILED_RECEIPT = correctReceipt(
  buildReceipt({
    number: 143,
    provisionalNumber: 'K7Q-2026-0141',
    transporter: 'third',
    transportPlate: 'NAX-7001',
    expectedKg: 510,
    note: 'A & <B>',
    snapshot: {
      producer: {
        name: 'Αφοί "Ελιά"; Ο.Ε.',
        vat: '012345670',
        phone: '+306971234567',
        vatStatus: 'regular',
        accountingCode: '0050.01',
      },
      product: { accountingCode: '24.01' },
    },
    weighings: [{ crates: 12, crateWeightKg: 1.8, containerTareKg: 25 }],
  }),
  { newKg: 500.5 },
);
