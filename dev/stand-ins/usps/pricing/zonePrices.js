/**
 * Commercial prices in cents for zones 1 to 9, at a few weights in pounds. They approximate USPS
 * Notice 123; the product never reads them.
 */
const ZONE_PRICES = {
  USPS_GROUND_ADVANTAGE: [
    { pounds: 0.5, cents: [733, 734, 770, 786, 824, 841, 862, 895, 895] },
    { pounds: 1, cents: [801, 808, 840, 855, 929, 1018, 1053, 1122, 1122] },
    { pounds: 2, cents: [839, 848, 866, 891, 1050, 1213, 1255, 1342, 1342] },
    { pounds: 5, cents: [1035, 1041, 1079, 1167, 1453, 1694, 1817, 2024, 2024] },
    { pounds: 20, cents: [1875, 1890, 2010, 2230, 2960, 3670, 4550, 5635, 5635] },
    { pounds: 70, cents: [5310, 5650, 6180, 8010, 10525, 12450, 14190, 15960, 15960] },
  ],
  PRIORITY_MAIL: [
    { pounds: 1, cents: [944, 972, 1011, 1080, 1382, 1532, 1593, 1607, 3333] },
    { pounds: 5, cents: [1204, 1221, 1367, 1637, 2327, 2810, 3085, 3093, 6402] },
    { pounds: 20, cents: [2161, 2174, 2459, 2934, 4866, 5687, 6668, 7191, 14910] },
    { pounds: 70, cents: [6475, 6985, 7744, 9445, 14946, 17255, 19563, 23256, 48601] },
  ],
  PRIORITY_MAIL_EXPRESS: [
    { pounds: 1, cents: [3135, 3190, 3425, 3840, 4465, 4810, 5145, 5420, 7310] },
    { pounds: 5, cents: [3980, 4115, 4690, 5735, 7260, 7985, 8640, 9215, 12430] },
    { pounds: 70, cents: [19850, 21400, 26320, 34180, 43560, 49240, 54780, 60150, 81200] },
  ],
};

export const OVERSIZED_CENTS = [9860, 11025, 12480, 15190, 17865, 20540, 23170, 25885, 25885];

/** Interpolates linearly between the listed weights. `pounds` is at most 70. */
export function getZonePrice(mailClass, zone, pounds) {
  const rows = ZONE_PRICES[mailClass];
  const upperIndex = rows.findIndex((row) => pounds <= row.pounds);
  const upperRow = rows[upperIndex];
  if (upperIndex === 0) return upperRow.cents[zone - 1];
  const lowerRow = rows[upperIndex - 1];
  const fraction = (pounds - lowerRow.pounds) / (upperRow.pounds - lowerRow.pounds);
  const [lowerCents, upperCents] = [lowerRow, upperRow].map((row) => row.cents[zone - 1]);
  return Math.round(lowerCents + fraction * (upperCents - lowerCents));
}
