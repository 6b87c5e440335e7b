/** USPS's status categories and scan event codes (Publication 199), grouped by their meaning. */
const EVENT_GROUPS = [
  {
    isPreShipment: true,
    categories: ['pre-shipment', 'usps awaiting item'],
    codes: ['GX', 'MA'],
  },
  {
    status: 'in_transit',
    categories: [
      'accepted',
      'on the way',
      'in transit',
      'preparing for delivery',
      'international transit',
    ],
    codes: ['03', 'OA', '07', '10', 'NT', 'TL', 'T1'],
  },
  { status: 'out_for_delivery', categories: ['out for delivery'], codes: ['OF'] },
  { status: 'delivered', categories: ['delivered', 'delivered to agent'], codes: ['01', 'OK'] },
  {
    status: 'exception',
    categories: ['alert', 'delivery attempt'],
    codes: ['02', 'NH', '04', '05', '21', '22', '55', '56', 'OH', 'ME'],
  },
  {
    status: 'exception',
    statusDetail: 'returned',
    categories: ['returned to sender'],
    codes: ['09', 'H8'],
  },
  {
    status: 'exception',
    statusDetail: 'held_for_pickup',
    categories: ['available for pickup'],
    codes: ['14', '16'],
  },
];

/** `statusCategory` takes precedence over `eventCode`. When neither is known, `status` is null. */
export function classifyEvent({ eventCode, statusCategory }) {
  const category = statusCategory?.toLowerCase();
  const categoryGroup = EVENT_GROUPS.find((group) => group.categories.includes(category));
  const codeGroup = EVENT_GROUPS.find((group) => group.codes.includes(eventCode));
  const { status = null, statusDetail, isPreShipment = false } = categoryGroup ?? codeGroup ?? {};
  // A return arrives under the general category "Alert", where only its code identifies it.
  const codeDetail = codeGroup?.status === status ? codeGroup.statusDetail : null;
  return { status, statusDetail: statusDetail ?? codeDetail ?? null, isPreShipment };
}
