import { useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { setLastStep } from '../../stores/drafts';
import { listSteps } from '../../utils/draft';
import Screen from '../Screen';
import StepIndicator from './StepIndicator';

/** A Screen of the label flow. The route's name is the step. */
export default function StepScreen({ draft, ...props }) {
  const { t } = useTranslation('ship');
  const step = useRoute().name;
  useFocusEffect(useCallback(() => setLastStep(draft.id, step), [draft.id, step]));
  return (
    <Screen
      title={t(`steps.${step}`)}
      subheader={<StepIndicator steps={listSteps(draft)} currentStep={step} />}
      {...props}
    />
  );
}
