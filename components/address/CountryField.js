import { COUNTRY_CODES, getCountryName, listCountryNames } from '@parcelwren/rules/countries';
import { foldText } from '@parcelwren/rules/text';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useTranslation } from 'react-i18next';
import FormSelect from '../FormSelect';

const FREQUENT_COUNTRIES = ['US', 'CA', 'GB', 'AU', 'DE'];

const getCountryOptions = once(() => {
  const alphabeticalCodes = sortBy(COUNTRY_CODES, (code) => foldText(getCountryName(code)));
  return union(FREQUENT_COUNTRIES, alphabeticalCodes).map((code) => ({
    value: code,
    title: getCountryName(code),
    keywords: listCountryNames(code).join(' '),
  }));
});

export default function CountryField(props) {
  const { t } = useTranslation('address');
  return <FormSelect {...props} options={getCountryOptions()} placeholder={t('chooseCountry')} />;
}
