import { MAX_DESCRIPTION_LENGTH } from '@parcelwren/rules/customs';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { applyCustomsSuggestion } from '../../utils/customsForm';
import CountryField from '../address/CountryField';
import Columns from '../Columns';
import FormField from '../FormField';
import IconButton from '../IconButton';
import NumberField from '../NumberField';
import SectionCard from '../SectionCard';
import WrapRow from '../WrapRow';
import CustomsSuggestions from './CustomsSuggestions';
import ReuseItemButton from './ReuseItemButton';

const MIN_QUERY_LENGTH = 2;

export default function CustomsItemCard({ form, index, onRemove }) {
  const { t } = useTranslation('ship');
  const descriptionRef = useRef(null);
  const [query, setQuery] = useState('');
  const itemName = `items.${index}`;
  const number = index + 1;

  function getFieldProps(field, nextField) {
    return {
      form,
      name: `${itemName}.${field}`,
      nextName: nextField && `${itemName}.${nextField}`,
      onFocus: () => setQuery(''),
    };
  }

  function chooseSuggestion(suggestion) {
    const values = applyCustomsSuggestion(form.getValues(itemName), suggestion);
    Object.entries(values).forEach(([field, value]) =>
      form.setValue(`${itemName}.${field}`, value),
    );
    setQuery('');
  }

  const removeButton = onRemove && (
    <IconButton
      icon="trash-2"
      color="secondaryText"
      label={t('customs.removeItem', { number })}
      onPress={onRemove}
    />
  );
  return (
    <SectionCard icon="box" title={t('customs.item', { number })} action={removeButton}>
      <WrapRow>
        <ReuseItemButton onChoose={chooseSuggestion} />
      </WrapRow>
      <View ref={descriptionRef} collapsable={false}>
        <FormField
          {...getFieldProps('description', 'quantity')}
          label={t('customs.description')}
          hint={t('customs.descriptionHint', { count: MAX_DESCRIPTION_LENGTH })}
          onChangeText={setQuery}
        />
        {query.trim().length >= MIN_QUERY_LENGTH && (
          <CustomsSuggestions
            query={query}
            anchorRef={descriptionRef}
            onChoose={chooseSuggestion}
          />
        )}
      </View>
      <Columns>
        <FormField
          {...getFieldProps('quantity', 'value_cents')}
          selectTextOnFocus
          label={t('customs.quantity')}
          inputMode="numeric"
        />
        <NumberField
          {...getFieldProps('value_cents', 'weight_oz')}
          label={t('customs.value')}
          unit={t('customs.valueUnit')}
          keyboardType="decimal-pad"
        />
      </Columns>
      <Columns>
        <NumberField
          {...getFieldProps('weight_oz', 'hs_code')}
          label={t('customs.weight')}
          unit={t('package.ouncesUnit')}
        />
        <FormField {...getFieldProps('hs_code')} label={t('customs.hsCode')} inputMode="numeric" />
      </Columns>
      <CountryField form={form} name={`${itemName}.origin_country`} label={t('customs.origin')} />
    </SectionCard>
  );
}
