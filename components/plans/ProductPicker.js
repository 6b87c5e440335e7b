import { useTranslation } from 'react-i18next';
import { computeSavingPercent } from '../../utils/planPrices';
import Columns from '../Columns';
import ProductOption from './ProductOption';

export default function ProductPicker({ offer }) {
  const { t } = useTranslation('plans');
  const { canSubscribe, products, selectedProduct, selectProduct } = offer;
  if (!canSubscribe || products.length === 0) return null;
  return (
    <Columns role="radiogroup" aria-label={t('products.title')} minWidth={130}>
      {products.map((product) => (
        <ProductOption
          key={product.id}
          product={product}
          savingPercent={computeSavingPercent(product, products)}
          selected={product === selectedProduct}
          onPress={() => selectProduct(product.id)}
        />
      ))}
    </Columns>
  );
}
