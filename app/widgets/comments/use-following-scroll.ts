import { useRef, type Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const NEAR_END = 80;

interface FollowingScroll {
  scrollProps: ScrollViewProps & { ref: Ref<ScrollView> };
  /** Goes to the end, as after the user's own reply. */
  scrollToEnd(): void;
  /** Keeps what is on screen in place when the content next grows at its top. */
  preservePosition(): void;
}

/** Keeps a `ScrollView` at its end as replies arrive, unless the reader has scrolled away from it. */
export function useFollowingScroll(startAtEnd: boolean): FollowingScroll {
  const view = useRef<ScrollView>(null);
  const scrollState = useRef({
    isFollowing: startAtEnd,
    preservesPosition: false,
    offset: 0,
    height: 0,
  });

  function scrollIfFollowing(): void {
    if (scrollState.current.isFollowing) view.current?.scrollToEnd({ animated: false });
  }

  return {
    scrollToEnd() {
      scrollState.current.isFollowing = true;
      scrollIfFollowing();
    },
    preservePosition: () =>
      Object.assign(scrollState.current, { isFollowing: false, preservesPosition: true }),
    scrollProps: {
      ref: view,
      keyboardShouldPersistTaps: 'handled',
      scrollEventThrottle: 50,
      onLayout: scrollIfFollowing,
      onContentSizeChange(_width, height) {
        const { preservesPosition, offset, height: before } = scrollState.current;
        if (preservesPosition)
          view.current?.scrollTo({ y: offset + height - before, animated: false });
        Object.assign(scrollState.current, { preservesPosition: false, height });
        scrollIfFollowing();
      },
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const offset = contentOffset.y;
        if (contentSize.height - offset - layoutMeasurement.height < NEAR_END)
          scrollState.current.isFollowing = true;
        else if (offset < scrollState.current.offset) scrollState.current.isFollowing = false;
        scrollState.current.offset = offset;
      },
    },
  };
}
