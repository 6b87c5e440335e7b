import assert from 'node:assert/strict';
import { buyLabelThrough } from '../apiDriver.js';

const UNKNOWN_NUMBER = '9400111206206406260787';

function listIds({ labels }) {
  return labels.map((label) => label.id);
}

export const LABEL_CASES = {
  async 'labels are paged newest first'(driver) {
    const olderLabel = await buyLabelThrough(driver);
    await buyLabelThrough(driver);
    const firstPage = await driver.api.listLabels({ limit: 1, cursor: '' });
    const lastPage = await driver.api.listLabels({ limit: 1, cursor: firstPage.next_cursor });
    assert.deepEqual(listIds(lastPage), [olderLabel.id]);
    assert.equal(lastPage.next_cursor, null);
  },

  async 'a saved tag is listed and filters labels'(driver) {
    const { id } = await buyLabelThrough(driver);
    await driver.api.updateLabel(id, { tags: [' etsy '] });
    assert.deepEqual(await driver.api.listTags(), { tags: ['etsy'] });
    assert.deepEqual(listIds(await driver.api.listLabels({ tag: 'etsy' })), [id]);
  },

  async 'a batch lookup lists unknown numbers'(driver) {
    const label = await buyLabelThrough(driver);
    const page = await driver.api.listLabels({ q: `${label.tracking_number} ${UNKNOWN_NUMBER}` });
    assert.deepEqual([listIds(page), page.not_found], [[label.id], [UNKNOWN_NUMBER]]);
  },

  async 'a PDF arrives as bytes'(driver) {
    const { id } = await buyLabelThrough(driver);
    assert.match(new TextDecoder().decode(await driver.api.getLabelPdf(id, '4x6')), /^%PDF/);
  },

  async 'a refund request withdraws the PDF'(driver) {
    const { id } = await buyLabelThrough(driver);
    await driver.api.requestRefund(id);
    await assert.rejects(driver.api.getLabelPdf(id, '4x6'), { code: 'label_withdrawn' });
  },
};
