import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import HowItWorks from '../../components/home/HowItWorks';
import NewLabelCard from '../../components/home/NewLabelCard';
import RecentRecipients from '../../components/home/RecentRecipients';
import UnfinishedDrafts from '../../components/home/UnfinishedDrafts';
import LabelCard from '../../components/labels/LabelCard';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { useRecentLabels } from '../../hooks/labels';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const recentLabels = useRecentLabels();
  const isFirstLabel = recentLabels.data?.labels.length === 0;
  const seeAllButton = (
    <Button
      compact
      variant="text"
      label={t('allLabels')}
      onPress={() => navigation.navigate('LabelsTab')}
    />
  );

  return (
    <Screen isTab title={t('common:appName')}>
      <NewLabelCard isFirstLabel={isFirstLabel} />
      <UnfinishedDrafts />
      <RecentRecipients />
      {isFirstLabel ? (
        <HowItWorks />
      ) : (
        <SectionTitle title={t('recentLabels')} action={seeAllButton} />
      )}
      <QueryView query={recentLabels}>
        {({ labels }) =>
          labels.map((label) => <LabelCard key={label.id} showShipAgain label={label} />)
        }
      </QueryView>
    </Screen>
  );
}
