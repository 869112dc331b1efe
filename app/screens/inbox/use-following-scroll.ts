import { useRef, type Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const NEAR_END = 80;

interface FollowingScroll {
  scrollProps: ScrollViewProps & { ref: Ref<ScrollView> };
  /** Goes to the end, as after the user's own reply. */
  follow(): void;
  /** Keeps what is on screen in place when the content next grows at its top. */
  holdPlace(): void;
}

/** Keeps a `ScrollView` at its end as replies arrive, unless the reader has scrolled away from it. */
export function useFollowingScroll(startAtEnd: boolean): FollowingScroll {
  const view = useRef<ScrollView>(null);
  const place = useRef({ follows: startAtEnd, holds: false, offset: 0, height: 0 });

  function keepUp(): void {
    if (place.current.follows) view.current?.scrollToEnd({ animated: false });
  }

  return {
    follow() {
      place.current.follows = true;
      keepUp();
    },
    holdPlace: () => Object.assign(place.current, { follows: false, holds: true }),
    scrollProps: {
      ref: view,
      keyboardShouldPersistTaps: 'handled',
      scrollEventThrottle: 50,
      onLayout: keepUp,
      onContentSizeChange(_width, height) {
        const { holds, offset, height: before } = place.current;
        if (holds) view.current?.scrollTo({ y: offset + height - before, animated: false });
        Object.assign(place.current, { holds: false, height });
        keepUp();
      },
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const offset = contentOffset.y;
        if (contentSize.height - offset - layoutMeasurement.height < NEAR_END)
          place.current.follows = true;
        else if (offset < place.current.offset) place.current.follows = false;
        place.current.offset = offset;
      },
    },
  };
}
