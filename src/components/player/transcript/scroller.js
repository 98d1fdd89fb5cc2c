/** @import {FlashListRef} from '@shopify/flash-list' */
/** @import {NativeScrollEvent, NativeSyntheticEvent} from 'react-native' */
/** @import {Segment} from '../../../api/core/types.js' */
import {createContext} from 'react';
import {Emitter} from '../../../api/core/emitter.js';

// Shares of the view's height: where a line is brought to, and how far down it may end before it is.
const RESTING_PLACE = 0.2;
const LOWEST_PLACE = 0.8;
const READER_SLACK = 32;
const WORD_MARGIN = 72;
// For its first 100 ms, the list keeps pulling itself back to its opening row.
const OPENING_MS = 150;

/** @typedef {import('react').ComponentRef<typeof import('react-native').View> | null} Box */

/**
 * Moves the transcript, and notices when the reader does. A scroll event does not say who caused it, but ours
 * only ever close in on their goal, so one that moves away is the reader's.
 */
export function createScroller() {
  /** @type {Emitter<'laidOut' | 'readerScrolled'>} */
  const events = new Emitter();
  /** @type {FlashListRef<Segment> | null} */
  let list = null;
  /** @type {Box} */
  let view = null;
  /** @type {Box} */
  let markedText = null;
  let isLoaded = false;
  let jumpsInFlight = 0;
  let lastViewSize = '';
  /**
   * Relative to a line, since the list shifts every offset as it measures the rows above.
   * @type {{index: number, gap: number, closest: number} | null}
   */
  let goal = null;

  /** @param {number} index */
  function measure(index) {
    const layout = isLoaded && list?.getLayout(index);
    if (!list || !layout) {
      return null;
    }
    const top = layout.y + list.getFirstItemOffset();
    const gap = top - list.getAbsoluteLastScrollOffset();
    return {top, gap, height: layout.height, viewHeight: list.getWindowSize().height};
  }

  /**
   * Puts a line's top at a distance below the view's.
   * @param {number} index
   * @param {(place: NonNullable<ReturnType<typeof measure>>) => number} chooseGap
   * @param {boolean} animated
   */
  async function bring(index, chooseGap, animated) {
    const place = measure(index);
    if (!list || !place) {
      return;
    }
    const gap = chooseGap(place);
    const travel = place.gap - gap;
    goal = {index, gap, closest: Math.abs(travel)};
    if (Math.abs(travel) < 1) {
      return;
    }
    if (travel > 0 && travel < 1.5 * place.viewHeight) {
      list.scrollToOffset({offset: place.top - gap, animated});
      return;
    }
    // The heights of rows above, or far below, are guesses. Measuring them would throw a glide off its course.
    jumpsInFlight += 1;
    await list.scrollToIndex({index, viewOffset: -gap, animated: false});
    jumpsInFlight -= 1;
    if (Math.abs(travel) > place.viewHeight) {
      events.emit('laidOut');
    }
  }

  /** @param {NativeSyntheticEvent<NativeScrollEvent>} event */
  function onScroll({
    nativeEvent: {
      contentOffset,
      contentSize,
      layoutMeasurement: {width, height},
    },
  }) {
    const place = goal && measure(goal.index);
    const viewSize = `${width} ${height}`;
    const wasResized = lastViewSize !== '' && lastViewSize !== viewSize;
    lastViewSize = viewSize;
    if (!goal || !place || jumpsInFlight > 0 || wasResized) {
      return;
    }
    const reachable = Math.max(0, Math.min(place.top - goal.gap, contentSize.height - height));
    const distance = Math.abs(contentOffset.y - reachable);
    goal.closest = Math.min(goal.closest, distance);
    if (distance > goal.closest + READER_SLACK) {
      events.emit('readerScrolled');
    }
  }

  return {
    subscribe: events.subscribe,

    viewRef: (/** @type {Box} */ mounted) => void (view = mounted),

    /** @param {Box} mounted The text of the line that holds the marked word. */
    markedTextRef(mounted) {
      markedText = mounted;
    },

    listProps: {
      ref: (/** @type {FlashListRef<Segment> | null} */ mounted) => void (list = mounted),
      onScroll,
      onScrollBeginDrag: () => events.emit('readerScrolled'),
      onLayout: () => events.emit('laidOut'),
      onLoad: () =>
        void setTimeout(() => {
          isLoaded = true;
          events.emit('laidOut');
        }, OPENING_MS),
    },

    /**
     * Text that holds still is easier to read and to tap, so a line that is well in view is left there.
     * @type {(index: number, animated: boolean) => Promise<void>}
     */
    showLine: (index, animated) =>
      bring(
        index,
        ({gap, height, viewHeight}) =>
          gap >= 0 && gap + height <= viewHeight * LOWEST_PLACE
            ? gap
            : Math.max(0, Math.min(viewHeight * RESTING_PLACE, viewHeight - height)),
        animated,
      ),

    /**
     * Moves as little as it can. A tablet cannot measure a span, so the word's place is judged from how far
     * into the text it comes.
     * @type {(index: number, shareOfText: number, animated: boolean) => Promise<void>}
     */
    showWord: (index, shareOfText, animated) =>
      bring(
        index,
        ({gap, viewHeight}) => {
          if (!markedText || !view) {
            return 0;
          }
          const text = markedText.getBoundingClientRect();
          const y = text.top - view.getBoundingClientRect().top + text.height * shareOfText;
          const margin = Math.min(WORD_MARGIN, viewHeight / 2);
          return gap + Math.min(Math.max(y, margin), viewHeight - margin) - y;
        },
        animated,
      ),
  };
}

/** @typedef {ReturnType<typeof createScroller>} Scroller */

export const ScrollerContext = createContext(/** @type {Scroller | null} */ (null));
