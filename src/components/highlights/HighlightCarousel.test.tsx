import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList } from 'react-native';

import { DependenciesContext } from '@/context/DependenciesContext';
import { ThemeProvider } from '@/context/ThemeContext';

import { HighlightCarousel } from './HighlightCarousel';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
const getList = () => screen.getByLabelText('Chapter highlights');
const countDots = () => screen.queryAllByTestId('page-dot', { includeHiddenElements: true }).length;

async function renderCarousel(slideCount, isVisible = true) {
  const highlights = Array.from({ length: slideCount }, (_, index) => ({
    id: `${index}`,
    title: 'Title',
    caption: '',
  }));
  render(
    <DependenciesContext value={{ apiUrl: '', nativeTheme: { setPreference: jest.fn() } } as never}>
      <ThemeProvider>
        <HighlightCarousel highlights={highlights as never} isVisible={isVisible} onOpen={jest.fn()} />
      </ThemeProvider>
    </DependenciesContext>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** The indexes of the slides to which the carousel scrolls in the next five seconds. */
function listScrollTargets() {
  scrollToOffset.mockClear();
  act(() => jest.advanceTimersByTime(5000));
  return scrollToOffset.mock.calls.map(([{ offset }]) => offset / getList().props.snapToInterval);
}

function scrollToSlide(index) {
  const width = getList().props.snapToInterval;
  const contentSize = { width: width * (index + 1), height: 100 };
  const nativeEvent = {
    contentOffset: { x: width * index, y: 0 },
    contentSize,
    layoutMeasurement: { width, height: 100 },
  };
  fireEvent.scroll(getList(), { nativeEvent });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useIsFocused).mockReturnValue(true);
  focusManager.setFocused(true);
});

describe('the carousel', () => {
  it('advances to the next slide after five seconds', async () => {
    await renderCarousel(3);

    expect(listScrollTargets()).toEqual([1]);
  });

  it('returns from the last slide to the first', async () => {
    await renderCarousel(3);

    scrollToSlide(2);

    expect(listScrollTargets()).toEqual([0]);
  });

  it('stops once it is touched', async () => {
    await renderCarousel(3);

    fireEvent(getList(), 'touchStart');

    expect(listScrollTargets()).toEqual([]);
  });

  it('does not advance while it is scrolled out of sight', async () => {
    await renderCarousel(3, false);

    expect(listScrollTargets()).toEqual([]);
  });

  it.each([
    ['under another screen', () => jest.mocked(useIsFocused).mockReturnValue(false)],
    ['in the background', () => focusManager.setFocused(false)],
    ['with a screen reader', () => jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true)],
    ['with Reduce Motion', () => jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true)],
  ])('does not advance %s', async (_description, arrange) => {
    arrange();

    await renderCarousel(3);

    expect(listScrollTargets()).toEqual([]);
  });

  it.each([
    [1, 0],
    [2, 2],
    [20, 7],
  ])('with %i slides has %i dots', async (slideCount, expectedDotCount) => {
    await renderCarousel(slideCount);

    expect(countDots()).toBe(expectedDotCount);
  });
});
