import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useViewport } from '../../context/ViewportContext';
import { spacing } from '../../theme/metrics';

/** A drag of this many points decides between paging and vertical scrolling. */
const DIRECTION_THRESHOLD = 12;
/** A release counts as if the drag had continued at its velocity for this long. */
const MOMENTUM_SEC = 0.2;
const MAX_OVERSCROLL_PAGES = 0.08;
const SETTLE_CONFIG = { duration: 260 };

interface PagerProps {
  pages: ReactElement[];
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

/** Full-width pages that follow a horizontal drag and scroll vertically together. */
export function Pager({ pages, pageIndex, onPageChange }: PagerProps) {
  const { width } = useViewport();
  const scrollView = useRef<ScrollView>(null);
  const position = useSharedValue(pageIndex);
  const lastIndex = pages.length - 1;

  useEffect(() => {
    position.set(withTiming(pageIndex, SETTLE_CONFIG));
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [pageIndex, position]);

  const pan = Gesture.Pan()
    .withTestId('guide-pager')
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .onUpdate(({ translationX }) => {
      const draggedPosition = pageIndex - translationX / width;
      position.set(
        Math.max(
          -MAX_OVERSCROLL_PAGES,
          Math.min(draggedPosition, lastIndex + MAX_OVERSCROLL_PAGES),
        ),
      );
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * MOMENTUM_SEC;
      const step = isCompleted && Math.abs(distance) > width / 4 ? -Math.sign(distance) : 0;
      const nextIndex = Math.max(0, Math.min(pageIndex + step, lastIndex));
      position.set(withTiming(nextIndex, SETTLE_CONFIG));
      scheduleOnRN(onPageChange, nextIndex);
    });
  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));

  return (
    <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View collapsable={false} style={styles.window}>
          <Animated.View style={trackStyle}>
            {pages.map((page, index) => (
              <View
                key={page.key}
                collapsable={false}
                aria-hidden={index !== pageIndex}
                style={[
                  { left: index * width, width },
                  index !== pageIndex && styles.offscreenPage,
                ]}
              >
                {page}
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  window: { flexGrow: 1, overflow: 'hidden', paddingBottom: spacing.xs },
  // Out of the flow, so that only the current page sets the scrolling height.
  offscreenPage: { position: 'absolute', top: 0 },
});
