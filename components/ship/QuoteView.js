import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../locales';
import { updateDraft } from '../../stores/drafts';
import { getStepOfField } from '../../utils/draft';
import Button from '../Button';
import EmptyState from '../EmptyState';
import QueryView from '../QueryView';

/** Renders `children(quote)`. When the draft cannot be quoted, it leads to the fix instead. */
export default function QuoteView({ draft, quote: { query, incompleteStep }, children }) {
  const { t } = useTranslation('ship');
  const navigation = useNavigation();
  const [refusedField] = Object.keys(query.error?.fields ?? {});

  if (!incompleteStep && !refusedField) {
    return (
      <QueryView query={query} loadingTitle={t('rates.loading')}>
        {children}
      </QueryView>
    );
  }

  const step = incompleteStep ?? getStepOfField(refusedField);
  const stepTitle = t(`steps.${step}`);
  return (
    <EmptyState
      icon="alert-triangle"
      tone="warning"
      title={t('rates.incompleteTitle')}
      message={
        refusedField
          ? describeError(query.error)
          : t('rates.incompleteMessage', { step: stepTitle })
      }
    >
      {refusedField === 'ship_date' ? (
        <Button
          label={t('rates.shipToday')}
          onPress={() => updateDraft(draft.id, { options: { ...draft.options, ship_date: null } })}
        />
      ) : (
        <Button
          label={t('rates.goToStep', { step: stepTitle })}
          onPress={() => navigation.popTo(step)}
        />
      )}
    </EmptyState>
  );
}
