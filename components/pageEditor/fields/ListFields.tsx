import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '@/components/common/AddButton';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import type { FieldBinding } from '@/hooks/useForm';
import { moveItem } from '@/utils/moveItem';

import { type BlockFieldsProps, createFieldBinder } from './fieldBinding';
import { OptionRow } from './OptionRows';
import { LineField, ParagraphsField } from './TextInputs';

const MAX_ITEM_COUNT = 30;

export function FeaturesFields(props: BlockFieldsProps<'features'>): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'fields' });
  const bindField = createFieldBinder(props);
  return (
    <>
      <OptionRow
        {...bindField('layout')}
        label={t('layout')}
        options={['checks', 'pills', 'cards', 'numbered', 'timeline', 'rows', 'stats']}
      />
      <ItemList
        {...bindField('items')}
        emptyItem={{ title: '', text: '' }}
        addLabel={t('addFeature')}
        renderFields={(item, setItem) => (
          <>
            <LineField
              label={t('title')}
              value={item.title}
              onChange={(title) => setItem({ ...item, title })}
            />
            <ParagraphsField
              label={t('description')}
              value={item.text}
              onChange={(text) => setItem({ ...item, text })}
            />
          </>
        )}
      />
    </>
  );
}

export function FaqFields(props: BlockFieldsProps<'faq'>): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'fields' });
  const bindField = createFieldBinder(props);
  return (
    <>
      <OptionRow {...bindField('layout')} label={t('layout')} options={['rows', 'cards', 'open']} />
      <ItemList
        {...bindField('items')}
        emptyItem={{ question: '', answer: '' }}
        addLabel={t('addQuestion')}
        renderFields={(item, setItem) => (
          <>
            <LineField
              label={t('question')}
              value={item.question}
              onChange={(question) => setItem({ ...item, question })}
            />
            <ParagraphsField
              label={t('answer')}
              value={item.answer}
              onChange={(answer) => setItem({ ...item, answer })}
            />
          </>
        )}
      />
    </>
  );
}

interface ItemListProps<Item> extends FieldBinding<Item[]> {
  emptyItem: Item;
  addLabel: string;
  renderFields: (item: Item, setItem: (item: Item) => void) => ReactNode;
}

function ItemList<Item>({
  value: items,
  onChange,
  emptyItem,
  addLabel,
  renderFields,
}: ItemListProps<Item>): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'fields' });
  return (
    <>
      {items.map((item, index) => (
        <Card key={index} className="gap-2 px-3 pb-3">
          <View className="-mb-2 -mr-3 flex-row items-center">
            <AppText variant="row" className="flex-1">
              {t('item', { position: index + 1 })}
            </AppText>
            <IconButton
              icon="arrow-up"
              label={t('moveItemUp', { position: index + 1 })}
              isDisabled={index === 0}
              onPress={() => onChange(moveItem(items, index, index - 1))}
            />
            <IconButton
              icon="trash-outline"
              label={t('removeItem', { position: index + 1 })}
              isDisabled={items.length === 1}
              onPress={() => onChange(items.filter((_, otherIndex) => otherIndex !== index))}
            />
          </View>
          {renderFields(item, (changed) =>
            onChange(items.map((other, otherIndex) => (otherIndex === index ? changed : other))),
          )}
        </Card>
      ))}
      {items.length < MAX_ITEM_COUNT && (
        <AddButton label={addLabel} onPress={() => onChange([...items, emptyItem])} />
      )}
    </>
  );
}
