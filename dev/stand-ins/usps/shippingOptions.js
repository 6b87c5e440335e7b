import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { buildCommitment } from './commitments.js';
import { MAIL_CLASSES } from './mailClasses.js';
import { listDomesticProducts } from './pricing/domestic.js';
import {
  findDestinationErrorCode,
  INSURANCE_CODES,
  priceExtraService,
  resolveExtraServiceCodes,
} from './pricing/extraServices.js';
import { listInternationalProducts } from './pricing/international.js';
import { measureParcel } from './pricing/parcels.js';
import { presentCharge } from './pricing/products.js';
import { parseRequest, refuseIf } from './refusals.js';
import { domesticOptionsSchema, internationalOptionsSchema } from './schemas.js';
import { isMailingDateAllowed, isMilitary, requireZipEntry } from './zipCodes.js';

const MAX_DAYS_AHEAD = 30;

/** An extra service that the mail class or the destination lacks is left out of the response. */
function listOfferedExtras(mailClass, { description, destination }) {
  const { extraServices, packageValue } = description;
  return resolveExtraServiceCodes(extraServices, packageValue)
    .filter((code) => !destination || !findDestinationErrorCode(code, destination))
    .map((code) => priceExtraService(code, { mailClass, packageValue }))
    .filter(Boolean);
}

function presentRate(product, priceType, weight) {
  const { mailClass, rateIndicator, processingCategory, dimensionalPounds = 0 } = product;
  return {
    productName: MAIL_CLASSES[mailClass].banner,
    priceType,
    price: product.cents[priceType] / 100,
    fees: product.fees.map(presentCharge),
    weight,
    dimWeight: dimensionalPounds * 16,
    rateIndicator,
    processingCategory,
    destinationEntryFacilityType: 'NONE',
  };
}

function presentShippingOption({ mailClass, products, priceType }, search) {
  const { origin, destination, description } = search;
  const { mailingDate, weight } = description;
  const commitment =
    destination && buildCommitment({ mailClass, origin, destination, mailingDate });
  const extras = listOfferedExtras(mailClass, search);
  const rateOptions = products.map((product) => {
    const baseCents = product.cents[priceType] + sumBy(product.fees, 'cents');
    return {
      commitment,
      totalBasePrice: baseCents / 100,
      rates: [presentRate(product, priceType, weight)],
      ...(description.extraServices.length > 0 && {
        totalPrice: (baseCents + sumBy(extras, 'cents')) / 100,
        extraServices: extras.map((extra) => ({
          ...presentCharge(extra),
          extraService: String(extra.code),
        })),
      }),
    };
  });
  return { mailClass, rateOptions };
}

function presentPricingOptions(pricingOptions, allProducts, search) {
  return pricingOptions.map(({ priceType }) => {
    const pricedProducts = allProducts.filter((product) => product.cents[priceType]);
    const shippingOptions = Object.entries(groupBy(pricedProducts, 'mailClass')).map(
      ([mailClass, products]) => presentShippingOption({ mailClass, products, priceType }, search),
    );
    return { priceType, shippingOptions };
  });
}

function readSearch({ originZIPCode, packageDescription: description }, now) {
  const { mailingDate, extraServices, packageValue } = description;
  const origin = requireZipEntry(originZIPCode, '160243');
  const isDateAllowed = isMailingDateAllowed({
    mailingDate,
    origin,
    now,
    maxDaysAhead: MAX_DAYS_AHEAD,
  });
  refuseIf(!isDateAllowed, '040002', 'Invalid AcceptDate');
  const isInsured = extraServices.some((code) => INSURANCE_CODES.includes(code));
  refuseIf(isInsured && !packageValue, '030024', 'A non-zero item value is required');
  return { origin, description, parcel: measureParcel(description) };
}

function searchDomesticOptions(request, now) {
  const { originZIPCode, destinationZIPCode } = request;
  const search = {
    ...readSearch(request, now),
    destination: requireZipEntry(destinationZIPCode, '160244'),
  };
  refuseIf(
    isMilitary(search.destination) && search.description.extraServices.includes(921),
    '160157',
    'Extra service 921 is not valid at APO/FPO/DPO addresses',
  );
  const products = listDomesticProducts(search);
  const pricingOptions = presentPricingOptions(request.pricingOptions, products, search);
  return { originZIPCode, destinationZIPCode, pricingOptions };
}

function searchInternationalOptions(request, now) {
  const { originZIPCode, destinationCountryCode } = request;
  const search = { ...readSearch(request, now), countryCode: destinationCountryCode };
  const products = listInternationalProducts(search);
  const pricingOptions = presentPricingOptions(request.pricingOptions, products, search);
  return { originZIPCode, destinationCountryCode, pricingOptions };
}

export function searchShippingOptions(body, now) {
  return body?.destinationCountryCode
    ? searchInternationalOptions(parseRequest(internationalOptionsSchema, body), now)
    : searchDomesticOptions(parseRequest(domesticOptionsSchema, body), now);
}
