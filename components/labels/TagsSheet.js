import { includesTag, tagsSchema } from '@parcelwren/rules/tags';
import { foldText } from '@parcelwren/rules/text';
import unionBy from 'lodash/unionBy';
import xorBy from 'lodash/xorBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTags, useUpdateLabel } from '../../hooks/labels';
import Button from '../Button';
import Chip from '../Chip';
import ErrorNotice from '../ErrorNotice';
import IconButton from '../IconButton';
import Sheet from '../Sheet';
import TextField from '../TextField';
import WrapRow from '../WrapRow';

/** Unsaved edits are kept when the sheet closes, and show again when it reopens. */
export default function TagsSheet({ label, visible, onClose }) {
  const { t } = useTranslation('labels');
  const knownTags = useTags();
  const updateLabel = useUpdateLabel(label.id);
  const [editedTags, setEditedTags] = useState(null);
  const [text, setText] = useState('');

  const tags = editedTags ?? label.tags;
  const offeredTags = unionBy(label.tags, knownTags, tags, foldText);
  // Includes the typed text, so that Save works without tapping Add first.
  const parseResult = tagsSchema.safeParse([...tags, ...text.split(',')]);

  function addTypedTags() {
    if (!parseResult.success) return;
    setEditedTags(parseResult.data);
    setText('');
  }

  function handleSaved() {
    setEditedTags(null);
    setText('');
    onClose();
  }

  const saveButton = (
    <Button
      label={t('tags.save')}
      busy={updateLabel.isPending}
      disabled={!parseResult.success}
      onPress={() => updateLabel.mutate({ tags: parseResult.data }, { onSuccess: handleSaved })}
    />
  );

  return (
    <Sheet visible={visible} title={t('tags.title')} footer={saveButton} onClose={onClose}>
      <ErrorNotice error={updateLabel.error} />
      <TextField
        label={t('tags.newTag')}
        hint={t('tags.hint')}
        error={parseResult.error?.issues[0].message}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
        value={text}
        trailing={
          <IconButton
            icon="plus"
            color="accent"
            label={t('tags.addTyped')}
            disabled={text === ''}
            onPress={addTypedTags}
          />
        }
        onChangeText={setText}
        onSubmitEditing={addTypedTags}
      />
      <WrapRow>
        {offeredTags.map((tag) => (
          <Chip
            key={tag}
            icon="plus"
            label={tag}
            selected={includesTag(tags, tag)}
            onPress={() => setEditedTags(xorBy(tags, [tag], foldText))}
          />
        ))}
      </WrapRow>
    </Sheet>
  );
}
