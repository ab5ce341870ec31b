import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { PAGE_THEME } from '@/jest/records';
import { renderScreen } from '@/jest/renderScreen';

import { type Block, BLOCK_TILES, type BlockType, createBlock } from '../blocks';
import { PageEditorScreen } from '../PageEditorScreen';

function renderEditor(blocks: Block[]) {
  const content = { title: 'Offer', slug: 'offer', themeId: 'brand', blocks };
  return renderScreen(<PageEditorScreen />, {
    mockApi: (server) => {
      server.onGet('/page-themes').reply(200, [PAGE_THEME]);
      server.onGet(/^\/pages\//).reply(200, { content, updatedAt: '2027-01-01T00:00:00Z' });
    },
  });
}

it('draws a selectable block for every type in the palette', async () => {
  const blocks = (Object.keys(BLOCK_TILES) as BlockType[]).map((type) => createBlock(type));

  await renderEditor(blocks);

  expect(await screen.findAllByRole('button', { name: / block/ })).toHaveLength(blocks.length);
});

it('stops marking a testimonial as a sample once its quote is edited', async () => {
  const block = createBlock('testimonial');
  await renderEditor([{ ...block, props: { ...block.props, isSample: true } } as Block]);
  await userEvent.press(await screen.findByRole('button', { name: 'Testimonial block' }));
  const hint = await screen.findByText(/^This is a sample/);

  fireEvent.changeText(screen.getByLabelText('Their words'), 'Maya changed how I work.');

  expect(hint).not.toBeOnTheScreen();
});

it('edits a heading in an input that keeps line breaks', async () => {
  await renderEditor([createBlock('heading')]);

  await userEvent.press(await screen.findByRole('button', { name: 'Heading block' }));

  expect(await screen.findByLabelText('Your heading')).toHaveProp('multiline', true);
});
