import { fireEvent, screen } from '@testing-library/react-native';

import { AppText } from '@/components/common/AppText';
import { ScreenScroll } from '@/components/common/Screen';
import { renderScreen } from '@/jest/renderScreen';

import { CollapsingHeader } from '../CollapsingHeader';

const VIEWPORT_HEIGHT = 400;
const DETAILS_HEIGHT = 180;

beforeEach(async () => {
  await renderScreen(
    <CollapsingHeader collapsedTitle="Amara" actions={null} details={<AppText>Details</AppText>}>
      <ScreenScroll>
        <AppText>Content</AppText>
      </ScreenScroll>
    </CollapsingHeader>,
  );
  await fireEvent(await screen.findByText('Details'), 'layout', {
    nativeEvent: { layout: { height: DETAILS_HEIGHT } },
  });
});

function fireScrollEvent(eventName: string, y: number, contentHeight = 2000) {
  return fireEvent(screen.getByText('Content'), eventName, {
    nativeEvent: {
      contentOffset: { y },
      contentSize: { height: contentHeight },
      layoutMeasurement: { height: VIEWPORT_HEIGHT },
    },
  });
}

it('collapses when the content is scrolled down', async () => {
  await fireScrollEvent('scroll', 100);

  expect(screen.getByText('Amara')).toBeOnTheScreen();
});

it('expands when the content returns to the top', async () => {
  await fireScrollEvent('scroll', 100);
  await fireScrollEvent('scroll', 0);

  expect(screen.queryByText('Amara')).toBeNull();
});

it('stays expanded during a drag', async () => {
  await fireScrollEvent('scrollBeginDrag', 0);
  await fireScrollEvent('scroll', 100);

  expect(screen.queryByText('Amara')).toBeNull();
});

it('stays expanded if the content would fit below a collapsed header', async () => {
  await fireScrollEvent('scroll', 100, VIEWPORT_HEIGHT + DETAILS_HEIGHT);

  expect(screen.queryByText('Amara')).toBeNull();
});
