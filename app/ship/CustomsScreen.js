import { MAX_CUSTOMS_ITEM_COUNT } from '@parcelwren/rules/customs';
import { formatCents } from '@parcelwren/rules/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import DetailRow from '../../components/DetailRow';
import FieldMessage from '../../components/FieldMessage';
import CustomsContentsCard from '../../components/ship/CustomsContentsCard';
import CustomsItemCard from '../../components/ship/CustomsItemCard';
import ItnCard from '../../components/ship/ItnCard';
import StepScreen from '../../components/ship/StepScreen';
import { useCustomsStep } from '../../hooks/useCustomsStep';
import { buildCustomsItemValues } from '../../utils/customsForm';
import { formatWeight } from '../../utils/format';

function CustomsTotals({ totals, packageWeightOz, error }) {
  const { t } = useTranslation('ship', { keyPrefix: 'customs' });
  const overweightProps = totals.weightOz > packageWeightOz && {
    icon: 'alert-circle',
    tone: 'danger',
  };
  return (
    <View>
      <DetailRow label={t('totalValue')} value={formatCents(totals.valueCents)} />
      <DetailRow
        label={t('totalWeight')}
        value={t('weightOfPackage', {
          itemsWeight: formatWeight(totals.weightOz),
          packageWeight: formatWeight(packageWeightOz),
        })}
        {...overweightProps}
      />
      <FieldMessage error={error} />
    </View>
  );
}

export default function CustomsScreen({ draft }) {
  const { t } = useTranslation('ship');
  const step = useCustomsStep(draft);
  const { form, items } = step;
  const itemCount = items.fields.length;

  const footer = (
    <>
      <CustomsTotals
        totals={step.totals}
        packageWeightOz={step.packageWeightOz}
        error={step.totalsError}
      />
      <Button label={t('common:continue')} onPress={step.submit} />
    </>
  );
  return (
    <StepScreen draft={draft} footer={footer}>
      <CustomsContentsCard form={form} isDomestic={step.isDomestic} />
      {items.fields.map((item, index) => (
        <CustomsItemCard
          key={item.id}
          form={form}
          index={index}
          onRemove={itemCount > 1 ? () => items.remove(index) : undefined}
        />
      ))}
      {itemCount < MAX_CUSTOMS_ITEM_COUNT && (
        <Button
          variant="tinted"
          icon="plus"
          label={t('customs.addItem')}
          onPress={() => items.append(buildCustomsItemValues())}
        />
      )}
      {step.showsItn && <ItnCard form={form} />}
    </StepScreen>
  );
}
