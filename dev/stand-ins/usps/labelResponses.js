import bwip from 'bwip-js';
import { MAIL_CLASSES } from './mailClasses.js';
import { renderLabelPdf } from './pdf/index.js';
import { presentCharge } from './pricing/products.js';

function presentDomesticMetadata({ trackingNumber }, order) {
  const { banner, serviceTypeCode } = MAIL_CLASSES[order.product.mailClass];
  return {
    trackingNumber,
    routingInformation: `420${order.toAddress.ZIPCode}`,
    extraServices: order.extras.map(presentCharge),
    zone: `0${order.zone}`,
    commitment: order.commitment,
    serviceTypeCode,
    bannerText: banner,
  };
}

function presentInternationalMetadata({ trackingNumber }, order) {
  return {
    internationalTrackingNumber: trackingNumber,
    extraServices: order.extras.map(({ code, name, cents }) => ({
      serviceID: String(code),
      serviceName: name,
      price: cents / 100,
    })),
  };
}

async function renderImages({ trackingNumber, labelBrokerId }, order) {
  const pdfBase64 = (await renderLabelPdf({ ...order, trackingNumber })).toString('base64');
  if (!labelBrokerId) return { labelImage: pdfBase64 };
  const qrPng = await bwip.toBuffer({
    bcid: 'qrcode',
    text: labelBrokerId,
    scale: 8,
    padding: 8,
    backgroundcolor: 'FFFFFF',
  });
  return order.imageInfo.includeLabelBrokerPDF
    ? { labelImage: pdfBase64, labelBrokerQR: qrPng.toString('base64') }
    : { labelImage: qrPng.toString('base64') };
}

export async function presentLabel(label, order) {
  const presentMetadata = label.isInternational
    ? presentInternationalMetadata
    : presentDomesticMetadata;
  const metadata = {
    ...presentMetadata(label, order),
    labelAddress: order.toAddress,
    postage: order.product.cents.COMMERCIAL / 100,
    fees: order.product.fees.map(presentCharge),
    weight: order.packageDescription.weight,
    weightUOM: 'lb',
    ...(label.labelBrokerId && { labelBrokerID: label.labelBrokerId }),
  };
  return { metadata, images: await renderImages(label, order) };
}

const VENDOR_MEDIA_TYPE = 'application/vnd.usps.labels+json';

/** As at USPS, every Accept header but the vendor media type gets a multipart response. */
export async function sendLabel(request, response, { metadata, images }) {
  if (request.get('Accept') === VENDOR_MEDIA_TYPE) {
    response.type(VENDOR_MEDIA_TYPE).json({ ...metadata, ...images });
    return;
  }
  const form = new FormData();
  form.set('labelMetadata', JSON.stringify(metadata));
  for (const [name, base64] of Object.entries(images)) {
    form.set(name, base64);
  }
  const multipart = new Response(form);
  response.type(multipart.headers.get('Content-Type')).send(await multipart.text());
}
