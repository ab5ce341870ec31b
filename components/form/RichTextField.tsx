import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  EnrichedTextInput,
  type EnrichedTextInputInstance,
  type OnChangeStateEvent,
  type OnLinkDetected,
} from 'react-native-enriched-html';

import { useColors } from '@/context/ThemeContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldBinding } from '@/hooks/useForm';
import { useRichTextStyle } from '@/hooks/useRichTextStyle';
import { unwrapHtmlDocument, wrapHtmlFragment } from '@/utils/richText';
import { TEXT_STYLES } from '@/utils/theme';

import { EditorFrame } from './EditorFrame';
import { Field, type FieldProps } from './Field';
import { LinkSheet } from './LinkSheet';
import { RichTextToolbar, type TextFormat } from './RichTextToolbar';

const TOGGLE_COMMANDS = {
  bold: 'toggleBold',
  italic: 'toggleItalic',
  h2: 'toggleH2',
  unorderedList: 'toggleUnorderedList',
  orderedList: 'toggleOrderedList',
} as const;
const EMPTY_RANGE: OnLinkDetected = { start: 0, end: 0, text: '', url: '' };
// The server keeps only absolute links, so a bare hostname must not look like one.
const AUTOLINK_PATTERN = /https?:\/\/\S*[\w/]/;
const TEMPORARY_URL = 'https://example.com';

export interface RichTextHandle {
  insertText: (text: string) => void;
}

interface RichTextFieldProps extends FieldProps, FieldBinding<string> {
  ref?: Ref<RichTextHandle>;
  placeholder?: string;
  footer?: ReactNode;
  onFocus?: () => void;
}

/** Edits an HTML fragment. It reads `value` on mount only: change its `key` to replace the text. */
export function RichTextField({
  ref,
  value,
  onChange,
  placeholder,
  footer,
  onFocus,
  ...field
}: RichTextFieldProps): ReactNode {
  const colors = useColors();
  const htmlStyle = useRichTextStyle();
  const linkSheet = useDisclosure();
  const editor = useRef<EnrichedTextInputInstance>(null);
  const selection = useRef(EMPTY_RANGE);
  const detectedLink = useRef(EMPTY_RANGE);
  // The editor also reports changes while it loads and normalizes its initial document.
  const isTouched = useRef(false);
  const [initialDocument] = useState(() => wrapHtmlFragment(value));
  const [isFocused, setIsFocused] = useState(false);
  const [formatState, setFormatState] = useState<OnChangeStateEvent>();
  const [editedLink, setEditedLink] = useState(EMPTY_RANGE);

  useImperativeHandle(ref, () => ({
    // setLink is the editor's only command that inserts text at a position.
    insertText: (text) => {
      const { start, end } = selection.current;
      isTouched.current = true;
      editor.current?.setLink(start, end, text, TEMPORARY_URL);
      editor.current?.removeLink(start, start + text.length);
      editor.current?.setSelection(start + text.length, start + text.length);
    },
  }));

  function applyFormat(format: TextFormat): void {
    isTouched.current = true;
    if (format !== 'link') return editor.current?.[TOGGLE_COMMANDS[format]]();
    setEditedLink(formatState?.link.isActive ? detectedLink.current : selection.current);
    linkSheet.onOpen();
  }

  return (
    <Field {...field}>
      <EditorFrame isFocused={isFocused} isInvalid={Boolean(field.error)} footer={footer}>
        <RichTextToolbar formatState={formatState} onPress={applyFormat} />
        <View role="group" aria-label={field.label}>
          <EnrichedTextInput
            ref={editor}
            accessibilityLabel={field.label}
            defaultValue={initialDocument}
            placeholder={placeholder}
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            linkRegex={AUTOLINK_PATTERN}
            htmlStyle={htmlStyle}
            // The maximum height keeps the toolbar and the cursor above the keyboard.
            style={{
              ...TEXT_STYLES.body,
              color: colors.primary,
              minHeight: 160,
              maxHeight: 280,
              padding: 14,
            }}
            onFocus={() => {
              isTouched.current = true;
              setIsFocused(true);
              onFocus?.();
            }}
            onBlur={() => setIsFocused(false)}
            onChangeHtml={({ nativeEvent }) => {
              if (isTouched.current) onChange(unwrapHtmlDocument(nativeEvent.value));
            }}
            onChangeState={({ nativeEvent }) => setFormatState(nativeEvent)}
            onChangeSelection={({ nativeEvent: { start, end, text } }) => {
              selection.current = { start, end, text, url: '' };
            }}
            onLinkDetected={(link) => {
              detectedLink.current = link;
            }}
          />
        </View>
      </EditorFrame>
      <LinkSheet
        {...linkSheet}
        link={editedLink}
        onSave={({ text, url }) => {
          linkSheet.onClose();
          editor.current?.setLink(editedLink.start, editedLink.end, text, url);
        }}
        onRemove={() => {
          linkSheet.onClose();
          editor.current?.removeLink(editedLink.start, editedLink.end);
        }}
      />
    </Field>
  );
}
