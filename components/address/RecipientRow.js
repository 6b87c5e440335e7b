import { formatAddressLines } from '@parcelwren/rules/addressText';
import { getInitials } from '../../utils/initials';
import ListRow from '../ListRow';

export default function RecipientRow({ recipient, ...props }) {
  const [addressee, ...otherLines] = formatAddressLines(recipient);
  return (
    <ListRow
      initials={getInitials(addressee)}
      title={addressee}
      subtitle={otherLines.join(', ')}
      {...props}
    />
  );
}
