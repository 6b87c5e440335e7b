import { View } from 'react-native';
import QueryView from '../../components/QueryView';
import { useTheme } from '../../contexts/theme';
import { useAccount } from '../../hooks/account';

/** The account is normally cached. A reinstall on iOS keeps the token but not the cache. */
export default function AccountGate({ children }) {
  const { colors } = useTheme();
  const account = useAccount();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <QueryView query={account}>{() => children}</QueryView>
    </View>
  );
}
