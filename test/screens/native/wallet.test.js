import { NativeModules, Platform } from 'react-native';
import { buildConfirmRequest } from '../../../services/cardPayment';

jest.mock('expo-constants', () => ({
  expoConfig: { name: 'Parcelwren', extra: { applePayMerchantId: 'merchant.test' } },
}));

// The wallet library's own JavaScript runs; only its native module is replaced, before it loads.
const nativePayments = { canMakePayments: jest.fn(), show: jest.fn(), complete: jest.fn() };
NativeModules.Payments = nativePayments;
const wallet = jest.requireActual('../../../services/wallet').createWallet();

function approveSheet(paymentData) {
  const paymentMethod = {
    displayName: 'Visa 0492',
    network: 'Visa',
    type: 'PKPaymentMethodTypeDebit',
  };
  nativePayments.show.mockResolvedValue(
    JSON.stringify({ token: { paymentData, paymentMethod, transactionIdentifier: 'T1' } }),
  );
}

test('the wallet is available only on iOS', async () => {
  nativePayments.canMakePayments.mockResolvedValue(true);
  expect(await wallet.isAvailable()).toBe(Platform.OS === 'ios');
});

if (Platform.OS === 'ios') {
  test('the sheet shows the exact amount', async () => {
    approveSheet('{"data":"encrypted"}');
    await wallet.requestPayment(123405);
    expect(nativePayments.show.mock.lastCall[1].total.amount).toEqual({
      currency: 'USD',
      value: '1234.05',
    });
  });

  test('the token reaches the switch as base64 of its JSON', async () => {
    approveSheet('{"data":"encrypted"}');
    const { token } = await wallet.requestPayment(845);
    const request = buildConfirmRequest({ client_secret: 'secret' }, { type: 'wallet', token });
    expect(request.payment_method_data.wallet.apple_pay).toEqual({
      payment_data: btoa('{"data":"encrypted"}'),
      payment_method: { display_name: 'Visa 0492', network: 'Visa', type: 'debit' },
      transaction_identifier: 'T1',
    });
  });

  test('dismissing the sheet resolves with null', async () => {
    nativePayments.show.mockRejectedValue(new Error('Payment process canceled by user.'));
    expect(await wallet.requestPayment(845)).toBeNull();
  });

  test('an empty token fails the sheet', async () => {
    approveSheet('');
    await expect(wallet.requestPayment(845)).rejects.toMatchObject({
      code: 'payment:wallet_failed',
    });
    expect(nativePayments.complete).toHaveBeenCalledWith('fail');
  });
}
