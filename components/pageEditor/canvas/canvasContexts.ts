import type { EditorStore } from '@/components/pageEditor/editorStore';
import { createRequiredContext } from '@/context/createRequiredContext';
import type {
  BlockStyleOutput,
  FontPair,
  PageTheme,
  SurfaceColors,
} from '@/services/api/generated';

/** Typing changes none of these values, so it renders only the edited block. */
interface CanvasSettings {
  editor: EditorStore;
  theme: PageTheme;
  fontPair: FontPair;
  selectedBlockId: string | null;
  blockHeights: Map<string, number>;
}

interface BlockAppearance extends Pick<PageTheme, 'cardRadius' | 'buttonRadius' | 'fontPair'> {
  colors: SurfaceColors;
  alignment: BlockStyleOutput['alignment'];
}

export const PAGE_GUTTER = 20;
export const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

export const [CanvasContext, useCanvas] = createRequiredContext<CanvasSettings>('CanvasContext');
export const [BlockAppearanceContext, useBlockAppearance] =
  createRequiredContext<BlockAppearance>('BlockAppearanceContext');
