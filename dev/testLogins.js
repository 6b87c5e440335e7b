export const TEST_LOGINS = {
  free: { email: 'free@parcelwren.example', password: 'parcelwren' },
  plus: { email: 'plus@parcelwren.example', password: 'parcelwren' },
};
