import { formatAddressee, formatLocation } from '@parcelwren/rules/addressText';
import { formatPackage } from '../../utils/format';
import ListRow from '../ListRow';

export default function ShipmentSummary({ shipment }) {
  const { to } = shipment;
  return (
    <ListRow
      icon="map-pin"
      title={formatAddressee(to)}
      subtitle={`${formatLocation(to)}\n${formatPackage(shipment)}`}
    />
  );
}
