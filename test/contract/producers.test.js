import { randomUUID } from 'node:crypto';

import { getOutcome } from './support/client';
import { describeContract } from './support/describeContract';

describeContract('POST /producers', (fixture) => {
  const changeProducer = (...parameters) => fixture.operator.changeProducer(...parameters);

  describe('create', () => {
    it('normalizes the VAT number and the plate', async () => {
      const producer = await fixture.addProducer({ vat: 'EL 012345670', plate: 'kmh-1234' });

      expect(producer).toMatchObject({
        vat: '012345670',
        plate: 'KMH-1234',
        archived: false,
        aliasOfId: null,
      });
    });

    it('names the invalid field', async () => {
      const { response } = await fixture.addProducer({ vat: '12345670' }).catch((error) => error);

      expect(response.data).toEqual({
        statusCode: 400,
        code: 'invalid_input',
        message: 'fields.vat: VAT must be 9 digits',
        issues: [{ path: 'fields.vat', message: 'VAT must be 9 digits' }],
      });
    });

    it('changes nothing when replayed', async () => {
      const producer = await fixture.addProducer();

      expect(await changeProducer('create', producer.id, { ...producer, name: 'Other' })).toEqual([
        producer,
      ]);
    });

    it('makes a second id for a VAT number an alias that fills only empty fields', async () => {
      const { id, vat } = await fixture.addProducer({ name: 'First' });
      const fields = fixture.buildProducerFields({ vat, name: 'Second', phone: '6971234567' });

      expect(await changeProducer('create', randomUUID(), fields)).toMatchObject([
        { aliasOfId: id },
        { id, name: 'First', phone: '6971234567' },
      ]);
    });

    it("gives a visible producer for a deleted producer's VAT number", async () => {
      const { id, vat } = await fixture.addProducer();
      await changeProducer('delete', id);

      const producer = await fixture.addProducer({ vat, name: 'Again' });

      expect(producer).toMatchObject({
        name: 'Again',
        deleted: false,
        archived: false,
        aliasOfId: null,
      });
    });
  });

  describe('update', () => {
    it('changes only the fields that it names', async () => {
      const { id } = await fixture.addProducer({ name: 'Eleni' });

      expect(await changeProducer('update', id, { email: null })).toMatchObject([
        { name: 'Eleni', email: null },
      ]);
    });

    it("applies to an alias's canonical producer", async () => {
      const { id, vat } = await fixture.addProducer();
      const alias = await fixture.addProducer({ vat });

      const [, canonical] = await changeProducer('update', alias.id, { name: 'Renamed' });

      expect(canonical).toMatchObject({ id, name: 'Renamed' });
    });

    it('succeeds for a deleted producer', async () => {
      const { id } = await fixture.addProducer();
      await changeProducer('delete', id);

      expect(await changeProducer('update', id, { name: 'Late' })).toMatchObject([
        { name: 'Late', deleted: true },
      ]);
    });

    it("accepts a deleted producer's own VAT number after it was added again", async () => {
      const { id, vat } = await fixture.addProducer();
      await changeProducer('delete', id);
      await fixture.addProducer({ vat });

      expect(await changeProducer('update', id, { vat })).toMatchObject([{ id, deleted: true }]);
    });

    it("refuses another producer's VAT number", async () => {
      const { vat } = await fixture.addProducer();
      const { id } = await fixture.addProducer();

      expect(await getOutcome(changeProducer('update', id, { vat }))).toBe('409 vat_taken');
    });

    it('refuses an unknown id', async () => {
      expect(await getOutcome(changeProducer('update', randomUUID(), {}))).toBe('404 not_found');
    });
  });

  describe('delete', () => {
    it('reaches other phones through sync', async () => {
      const { id } = await fixture.addProducer();
      const { cursor } = await fixture.admin.pullPage();

      await changeProducer('delete', id);

      expect((await fixture.admin.pullPage(cursor)).producers).toMatchObject([
        { id, deleted: true },
      ]);
    });

    it('archives a producer who has receipts', async () => {
      const { producerId } = await fixture.issueReceipt();

      expect(await changeProducer('delete', producerId)).toMatchObject([
        { archived: true, deleted: false },
      ]);
    });
  });

  describe('a late receipt', () => {
    it('restores its deleted producer as archived', async () => {
      const producer = await fixture.addProducer();
      await changeProducer('delete', producer.id);

      await fixture.issueReceipt({ producer });

      expect(await fixture.admin.pullRow('producers', producer.id)).toMatchObject({
        archived: true,
        deleted: false,
      });
    });

    it('goes to the producer who was added again with that VAT number', async () => {
      const producer = await fixture.addProducer();
      await changeProducer('delete', producer.id);
      const successor = await fixture.addProducer({ vat: producer.vat });

      expect((await fixture.issueReceipt({ producer })).producerId).toBe(successor.id);
    });

    it("points a deleted producer's alias to the producer who was added again", async () => {
      const { id, vat } = await fixture.addProducer();
      const alias = await fixture.addProducer({ vat });
      await changeProducer('delete', id);
      const successor = await fixture.addProducer({ vat });

      await fixture.issueReceipt({ producer: alias });

      expect((await fixture.admin.pullRow('producers', alias.id)).aliasOfId).toBe(successor.id);
    });

    it("goes to an alias's canonical producer", async () => {
      const { id, vat } = await fixture.addProducer();
      const alias = await fixture.addProducer({ vat });

      expect((await fixture.issueReceipt({ producer: alias })).producerId).toBe(id);
    });
  });
});
