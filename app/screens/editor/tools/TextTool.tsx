import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/Button';
import { Text } from '@components/Text';
import { showToast } from '@components/toast';
import { fellowCaptions, matchCaptions } from '@core/editing/captions';
import { changeText } from '@core/editing/items';
import { textSchema, type TextItem } from '@core/timeline/timeline.schema';
import { useEditor, useEditorSession } from '../editorContext';
import { drawnFrom } from './drawnFrom';
import { ItemList } from './ItemList';
import { Sections } from './Sections';
import { TextColors, TextFont, TextPlace, TextTiming } from './TextControls';
import { TileRow } from './TileRow';
import { WordsField } from './WordsField';

const TextWords = drawnFrom(
  ({ text }: { text: TextItem }) => [text.id, text.content],
  function TextWords({ text }: { text: TextItem }) {
    const { t } = useTranslation(['editor', 'common']);
    const { store, commands } = useEditorSession();
    const [fresh] = useState(store.getState().typeInto === text.id);
    useEffect(() => store.setState({ typeInto: undefined }), [store]);
    const count = useEditor(({ settled }) => fellowCaptions(settled, text.id).length);

    function styleAllCaptions() {
      store.getState().edit((timeline) => matchCaptions(timeline, text.id));
      showToast(t('text.matched', { total: count }));
    }

    return (
      <>
        <WordsField
          hideLabel
          label={t('text.words')}
          schema={textSchema.shape.content}
          value={text.content}
          autoFocus={fresh}
          selectTextOnFocus={text.content === t('text.placeholder')}
          onChange={(content) =>
            store
              .getState()
              .edit((timeline) => changeText(timeline, text.id, { content }), `words:${text.id}`)
          }
        />
        <TileRow
          tiles={[
            count > 1 && { icon: 'color-wand-outline', label: t('text.match'), onPress: styleAllCaptions },
            { icon: 'add-circle-outline', label: t('text.add'), onPress: commands.addText },
            { icon: 'copy-outline', label: t('duplicate'), onPress: commands.duplicate },
            { icon: 'trash-outline', label: t('common:delete'), onPress: commands.remove },
          ]}
        />
      </>
    );
  },
);

function AllTexts() {
  const { t } = useTranslation('editor');
  const { commands } = useEditorSession();
  const texts = useEditor(({ settled }) => settled.texts);
  return (
    <>
      <Button icon="add" label={t('text.add')} onPress={commands.addText} />
      {texts.length === 0 && <Text color="muted">{t('text.empty')}</Text>}
      <ItemList
        items={texts.map(({ id, content, startMs }) => ({ id, startMs, words: content }))}
        kind="text"
      />
    </>
  );
}

export function TextTool() {
  const { t } = useTranslation('editor');
  const text = useEditor(({ inTools, selection }) => inTools.texts.find(({ id }) => id === selection?.id));
  if (!text) return <Sections key="all" sections={[{ title: t('tool.text'), content: <AllTexts /> }]} />;
  return (
    <Sections
      sections={[
        { title: t('text.words'), content: <TextWords key={text.id} text={text} /> },
        { title: t('text.font'), content: <TextFont text={text} /> },
        { title: t('text.style'), content: <TextColors key={text.id} text={text} /> },
        { title: t('text.place'), content: <TextPlace text={text} /> },
        { title: t('text.timing'), content: <TextTiming key={text.id} text={text} /> },
      ]}
    />
  );
}
