import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import { standardizeAddress } from './addresses.js';
import { buildCommitment } from './commitments.js';
import { listDomesticProducts } from './pricing/domestic.js';
import {
  CUSTOMS_HAZMAT_CODES,
  findDestinationErrorCode,
  INSURANCE_CODES,
  isHazmatCode,
  priceExtraService,
  resolveExtraServiceCodes,
} from './pricing/extraServices.js';
import { FIRST_CLASS, listInternationalProducts } from './pricing/international.js';
import { measureParcel } from './pricing/parcels.js';
import { parseRequest, refuseIf } from './refusals.js';
import { domesticLabelSchema, internationalLabelSchema } from './schemas.js';
import { computeZone, isMilitary, isPacific, requireZipEntry } from './zipCodes.js';

const REFUSED_DESCRIPTION = /^(none|not applicable|n\/a|null|gift|merchandise)$/i;
const SIGNATURE_METHOD_CODES = [921, 922, 925, 931, 981];

function assertAddressee({ firstName, lastName, firm }) {
  refuseIf(!firm && !(firstName && lastName), '160075', 'firstName and lastName or firm required');
}

function resolveDomesticAddress({ ignoreBadAddress, ...address }) {
  assertAddressee(address);
  if (ignoreBadAddress) return address;
  const standardized = standardizeAddress(address);
  const hasOtherZipPlus4 = address.ZIPPlus4 && address.ZIPPlus4 !== standardized.ZIPPlus4;
  refuseIf(hasOtherZipPlus4, '160188', 'ZIPPlus4 differs from the one that was found');
  return { ...address, ...standardized };
}

function assertCustomsForm({ customsForm, fromAddress, packageDescription }, weightErrorCode) {
  const { contents } = customsForm;
  const { weight, extraServices } = packageDescription;
  refuseIf(!fromAddress.firm, '160023', 'fromAddress.firm is required with a customs form');
  const contentsWeight = round(sumBy(contents, 'itemTotalWeight'), 8);
  refuseIf(contentsWeight > weight, weightErrorCode, 'The contents weigh more than the package');
  const isVague = contents.some((item) => REFUSED_DESCRIPTION.test(item.itemDescription));
  refuseIf(isVague, '160050', 'itemDescription is not specific');
  refuseIf(
    extraServices.some((code) => isHazmatCode(code) && !CUSTOMS_HAZMAT_CODES.includes(code)),
    '160135',
    'Only HAZMAT codes 813, 820 and 826 can be used with a customs form',
  );
}

function selectProduct(products, { mailClass, rateIndicator, processingCategory, extraServices }) {
  const product = products.find(
    (candidate) => candidate.mailClass === mailClass && candidate.rateIndicator === rateIndicator,
  );
  const isDimensional = products.some((candidate) => candidate.rateIndicator === 'DR');
  refuseIf(!product && isDimensional, '030007', 'A dimensional rateIndicator is required');
  refuseIf(!product, '030002', 'No price for this mailClass and rateIndicator');
  refuseIf(processingCategory !== product.processingCategory, '030011', 'Wrong processingCategory');
  const hazmatCount = extraServices.filter(isHazmatCode).length;
  refuseIf(hazmatCount > 1, '160261', 'Only one HAZMAT code can be used');
  refuseIf(hazmatCount > 0 && product.isFlatRate, '160279', 'USPS packaging cannot hold HAZMAT');
  return product;
}

function priceExtras({ mailClass, extraServices, packageOptions: { packageValue } }) {
  return resolveExtraServiceCodes(extraServices, packageValue).map((code) => {
    refuseIf(INSURANCE_CODES.includes(code) && !packageValue, '160017', 'packageValue is required');
    const extra = priceExtraService(code, { mailClass, packageValue });
    refuseIf(!extra, '160010', `${mailClass} with ${code} is an unsupported combination`);
    return extra;
  });
}

function assertDomesticCustoms(request, zipEntries) {
  if (request.customsForm) {
    assertCustomsForm(request, '160021');
    const isLabelBroker = request.imageInfo.imageType === 'LABEL_BROKER';
    refuseIf(isLabelBroker, '160129', 'Label Broker is incompatible with this destination');
  } else {
    refuseIf(zipEntries.some(isMilitary), '160120', 'Military ZIP Code requires a customs form');
    refuseIf(zipEntries.some(isPacific), '160140', 'This ZIP Code requires a customs form');
  }
}

function assertDomesticExtras(extras, destination, { physicalSignatureRequired }) {
  refuseIf(
    physicalSignatureRequired !== undefined &&
      !extras.some(({ code }) => SIGNATURE_METHOD_CODES.includes(code)),
    '160095',
    'physicalSignatureRequired requires a signature or high-value insurance extra service',
  );
  for (const { code } of extras) {
    const errorCode = findDestinationErrorCode(code, destination);
    refuseIf(errorCode, errorCode, `Extra service ${code} is not valid at this destination`);
    refuseIf(
      SIGNATURE_METHOD_CODES.includes(code) && physicalSignatureRequired === undefined,
      '400',
      `physicalSignatureRequired is required with extra service ${code}`,
    );
  }
}

/** Validates and prices a domestic label request. An order is the request with those results. */
export function readDomesticOrder(body) {
  const request = parseRequest(domesticLabelSchema, body);
  const { packageDescription: description, senderAddress: sender } = request;
  const origin = requireZipEntry(request.fromAddress.ZIPCode, '160119');
  const destination = requireZipEntry(request.toAddress.ZIPCode, '160119');
  const isSenderVisible = sender?.phone && sender.email && sender.platformUserId;
  refuseIf(!isSenderVisible, '160275', 'senderAddress needs phone, email and platformUserId');
  assertAddressee(sender);
  assertDomesticCustoms(request, [origin, destination]);
  refuseIf(
    description.rateIndicator === 'PM' && !isMilitary(destination),
    '030002',
    'rateIndicator PM requires an APO/FPO/DPO destination',
  );
  const extras = priceExtras(description);
  assertDomesticExtras(extras, destination, description);

  const products = listDomesticProducts({
    origin,
    destination,
    parcel: measureParcel(description),
  });
  return {
    ...request,
    origin,
    fromAddress: resolveDomesticAddress(request.fromAddress),
    toAddress: resolveDomesticAddress(request.toAddress),
    product: selectProduct(products, description),
    extras,
    zone: computeZone(origin, destination),
    commitment: buildCommitment({ ...description, origin, destination }),
  };
}

/** Validates and prices an international label request. */
export function readInternationalOrder(body) {
  const request = parseRequest(internationalLabelSchema, body);
  const { packageDescription: description, toAddress, customsForm } = request;
  const countryCode = toAddress.countryISOAlpha2Code;
  assertAddressee(toAddress);
  assertCustomsForm(request, '160205');
  refuseIf(
    countryCode === 'CA' && !/^[A-Z]/i.test(toAddress.postalCode ?? ''),
    '160197',
    'postalCode must begin with a letter for CA',
  );
  refuseIf(
    description.mailClass === FIRST_CLASS &&
      round(sumBy(customsForm.contents, 'itemTotalValue'), 2) > 400,
    '160201',
    `The value cannot exceed $400 for ${FIRST_CLASS}`,
  );

  const products = listInternationalProducts({ countryCode, parcel: measureParcel(description) });
  return {
    ...request,
    isInternational: true,
    origin: requireZipEntry(request.fromAddress.ZIPCode, '160119'),
    fromAddress: resolveDomesticAddress(request.fromAddress),
    product: selectProduct(products, description),
    extras: priceExtras(description),
  };
}
