import { YStack } from '@tamagui/stacks';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { Circle } from '@/components/ui/IconCircle';
import { clampNumber, fitSize } from '@/utils/zoom';

import { ComparedPhoto, ComparisonLabel, type ComparisonLayoutProps } from './ComparedPhoto';

const CENTER = 0.5;
const ACCESSIBILITY_STEP = 0.25;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** One photo over the other. `before` shows to the left of a divider that the user drags. */
export function SliderLayout({ before, after, area }: ComparisonLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = fitSize(before, area);
  const fraction = useSharedValue(CENTER);
  // A copy for screen readers, updated when a drag ends.
  const [settledFraction, setSettledFraction] = useState(CENTER);

  const pan = usePanGesture({
    minDistance: 0,
    onUpdate: ({ x }) => {
      'worklet';
      fraction.set(clampNumber(x / width, 0, 1));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setSettledFraction, fraction.get());
    },
  });
  // The clip moves left and its content moves right by as much, which needs no layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (fraction.get() - 1) * width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - fraction.get()) * width }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (fraction.get() - CENTER) * width }],
  }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    const newFraction = clampNumber(settledFraction + step, 0, 1);
    fraction.set(newFraction);
    setSettledFraction(newFraction);
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label={t('photos.compare.divider')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(settledFraction * 100)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={{ width, height, overflow: 'hidden' }}
      >
        <ComparedPhoto photo={after} />
        <ComparisonLabel photo={after} side="after" />
        <Animated.View style={[StyleSheet.absoluteFill, { overflow: 'hidden' }, clipStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
            <YStack flex={1} backgroundColor="media">
              <ComparedPhoto photo={before} />
              <ComparisonLabel photo={before} side="before" />
            </YStack>
          </Animated.View>
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, dividerStyle]}>
          <YStack flex={1} alignItems="center" justifyContent="center">
            <YStack position="absolute" width={2} height="100%" backgroundColor="onMedia" />
            <Circle width="touchTarget" height="touchTarget" backgroundColor="onMedia">
              <Icon icon={ChevronsLeftRight} color="media" size={22} />
            </Circle>
          </YStack>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
