import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { ScreenFooter } from '@/components/common/Screen';

import type { EditorStore } from './editorStore';
import { HistoryButtons } from './HistoryButtons';

export function EditorToolbar({ editor }: { editor: EditorStore }): ReactNode {
  const { t } = useTranslation(['funnels', 'common']);
  return (
    <ScreenFooter
      leading={
        <View className="-ml-2 flex-row items-center">
          <HistoryButtons editor={editor} />
          <IconButton
            icon="color-palette-outline"
            label={t('theme.title')}
            color="primary"
            onPress={() => editor.setOpenTool('theme')}
          />
          <IconButton
            icon="settings-outline"
            label={t('pageSettings.title')}
            color="primary"
            onPress={() => editor.setOpenTool('settings')}
          />
        </View>
      }
    >
      <Button
        label={t('common:actions.add')}
        icon="add"
        onPress={() => editor.setOpenTool('palette')}
      />
    </ScreenFooter>
  );
}
