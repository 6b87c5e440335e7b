import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomsSuggestions } from '../../hooks/quotes';
import Button from '../Button';
import QueryView from '../QueryView';
import SearchBox from '../SearchBox';
import Sheet from '../Sheet';
import SheetList from '../SheetList';
import CustomsSuggestionRow from './CustomsSuggestionRow';

function ItemSearch({ onChoose }) {
  const { t } = useTranslation('ship');
  const [text, setText] = useState('');
  const suggestions = useCustomsSuggestions(text);
  return (
    <>
      <SearchBox label={t('customs.reuseSearch')} value={text} onChangeText={setText} />
      <QueryView query={suggestions}>
        {({ items }) => (
          <SheetList
            data={items}
            keyExtractor={(item) => item.description}
            renderItem={({ item }) => (
              <CustomsSuggestionRow suggestion={item} query={text} onChoose={onChoose} />
            )}
          />
        )}
      </QueryView>
    </>
  );
}

export default function ReuseItemButton({ onChoose }) {
  const { t } = useTranslation('ship');
  const [isOpen, setIsOpen] = useState(false);

  function chooseItem(suggestion) {
    setIsOpen(false);
    onChoose(suggestion);
  }

  return (
    <>
      <Button
        compact
        variant="tinted"
        icon="rotate-ccw"
        label={t('customs.reuse')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        fullHeight
        visible={isOpen}
        title={t('customs.reuse')}
        onClose={() => setIsOpen(false)}
      >
        <ItemSearch onChoose={chooseItem} />
      </Sheet>
    </>
  );
}
