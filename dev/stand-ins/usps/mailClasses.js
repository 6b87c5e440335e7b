/**
 * What the stand-in prints for each mail class. `daysByZone` is the service standard for zones
 * 1 to 9; `serviceTypeCode` and `trackingPrefix` go into domestic and international numbers.
 */
export const MAIL_CLASSES = {
  USPS_GROUND_ADVANTAGE: {
    banner: 'USPS GROUND ADVANTAGE',
    serviceLetter: 'G',
    serviceTypeCode: '001',
    daysByZone: [2, 2, 3, 3, 4, 4, 5, 5, 5],
  },
  PRIORITY_MAIL: {
    banner: 'USPS PRIORITY MAIL',
    serviceLetter: 'P',
    serviceTypeCode: '055',
    daysByZone: [2, 2, 2, 2, 3, 3, 3, 3, 3],
  },
  PRIORITY_MAIL_EXPRESS: {
    banner: 'USPS PRIORITY MAIL EXPRESS',
    serviceLetter: 'E',
    serviceTypeCode: '701',
    daysByZone: [1, 1, 1, 1, 2, 2, 2, 2, 3],
  },
  MEDIA_MAIL: {
    banner: 'USPS MEDIA MAIL',
    serviceLetter: 'M',
    serviceTypeCode: '490',
    daysByZone: [3, 4, 4, 5, 6, 6, 7, 8, 8],
  },
  LIBRARY_MAIL: {
    banner: 'USPS LIBRARY MAIL',
    serviceLetter: 'L',
    serviceTypeCode: '551',
    daysByZone: [3, 4, 4, 5, 6, 6, 7, 8, 8],
  },
  'FIRST-CLASS_PACKAGE_INTERNATIONAL_SERVICE': {
    banner: 'FIRST-CLASS PACKAGE INTERNATIONAL',
    serviceLetter: 'F',
    trackingPrefix: 'LZ',
  },
  PRIORITY_MAIL_INTERNATIONAL: {
    banner: 'PRIORITY MAIL INTERNATIONAL',
    serviceLetter: 'P',
    trackingPrefix: 'CP',
  },
  PRIORITY_MAIL_EXPRESS_INTERNATIONAL: {
    banner: 'PRIORITY MAIL EXPRESS INTERNATIONAL',
    serviceLetter: 'E',
    trackingPrefix: 'EC',
  },
};
