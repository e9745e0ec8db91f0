import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_EXPOSURE_EV } from '@/constants/exposure';
import { FIXED_SHAPE_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useSettings } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import { normalizeExposure } from '@/services/scan/exposure';

const BUTTON_STEP_EV = 0.5;
const THUMB_SIZE = 24;
/** A touch that moves further than this vertically scrolls the screen instead. */
const DRAG_SLOP = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The stored manual exposure, enabled while auto-light is off. The buttons at its ends also serve a keyboard. */
export function ExposureSlider(): ReactElement {
  const { colors } = useTheme();
  const { t, formatScore } = useLocale();
  const [{ exposureEv, autoLight: isDisabled }, changeSettings] = useSettings();
  const [trackWidth, setTrackWidth] = useState(0);
  /** The thumb's offset while a finger drags it. */
  const dragOffset = useSharedValue<number | null>(null);
  const travel = Math.max(1, trackWidth - THUMB_SIZE);
  const storedOffset = (travel * (exposureEv / MAX_EXPOSURE_EV + 1)) / 2;

  function changeExposure(requestedEv: number): void {
    const nextEv = normalizeExposure(requestedEv);
    if (!isDisabled && nextEv !== exposureEv) changeSettings({ exposureEv: nextEv });
  }

  function moveThumb(touchX: number): void {
    changeExposure(((2 * (touchX - THUMB_SIZE / 2)) / travel - 1) * MAX_EXPOSURE_EV);
  }

  const drag = Gesture.Pan()
    .enabled(!isDisabled)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-2 * DRAG_SLOP, 2 * DRAG_SLOP])
    .onUpdate(({ x }) => {
      dragOffset.set(Math.min(travel, Math.max(0, x - THUMB_SIZE / 2)));
      scheduleOnRN(moveThumb, x);
    })
    .onFinalize(() => dragOffset.set(null));
  const tap = Gesture.Tap()
    .enabled(!isDisabled)
    .maxDistance(DRAG_SLOP)
    .onEnd(({ x }) => scheduleOnRN(moveThumb, x));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: dragOffset.get() ?? storedOffset }],
  }));

  // formatScore has two fixed decimals, of which the second is always 0 here.
  const valueText = `${exposureEv > 0 ? '+' : ''}${formatScore(exposureEv * 100).slice(0, -1)}`;

  const renderStepButton = (icon: 'remove' | 'add', label: string, stepEv: number): ReactElement => (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => changeExposure(exposureEv + stepEv)}
      style={styles.stepButton}
    >
      <Icon name={icon} size={20} />
    </Touchable>
  );

  return (
    // A Modal on Android is outside the app's own root view.
    <GestureHandlerRootView style={[styles.slider, isDisabled && styles.disabled]}>
      {renderStepButton('remove', t('scan.reading.darker'), -BUTTON_STEP_EV)}
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          accessible
          // role="slider" does not give iOS the adjustable trait.
          accessibilityRole="adjustable"
          aria-label={t('scan.reading.exposure')}
          aria-disabled={isDisabled}
          // Native accessibility values are integers, so these are tenths.
          aria-valuemin={-MAX_EXPOSURE_EV * 10}
          aria-valuemax={MAX_EXPOSURE_EV * 10}
          aria-valuenow={Math.round(exposureEv * 10)}
          aria-valuetext={`${valueText} EV`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            changeExposure(exposureEv + (actionName === 'increment' ? BUTTON_STEP_EV : -BUTTON_STEP_EV))
          }
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
          style={styles.touchArea}
        >
          <View style={[styles.track, { backgroundColor: colors.outline }]} />
          <View style={[styles.zeroMark, { backgroundColor: colors.outline }]} />
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: isDisabled ? colors.outline : colors.primary },
              thumbStyle,
            ]}
          />
        </View>
      </GestureDetector>
      {renderStepButton('add', t('scan.reading.brighter'), BUTTON_STEP_EV)}
      <Text
        aria-hidden
        variant="label"
        isTabular
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
        style={styles.value}
      >
        {valueText}
      </Text>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  slider: { flexDirection: 'row', alignItems: 'center', paddingRight: 14 },
  disabled: { opacity: 0.5 },
  stepButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  touchArea: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 4, marginHorizontal: THUMB_SIZE / 2, borderRadius: RADIUS.pill },
  zeroMark: { position: 'absolute', alignSelf: 'center', width: 2, height: 14, borderRadius: RADIUS.pill },
  thumb: { position: 'absolute', width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
  value: { minWidth: 40, textAlign: 'right' },
});
