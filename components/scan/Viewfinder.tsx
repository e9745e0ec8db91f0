import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { DARK_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useCameraStatus } from '@/hooks/useCameraStatus';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useLocale } from '@/hooks/useLocale';
import { useSettings } from '@/hooks/useSettings';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { DARK_THEME, ThemeProvider, useTheme } from '@/hooks/useTheme';
import type { ScanStatus } from '@/types/scan';

import { CameraControl } from './CameraControl';
import { CameraProblem } from './CameraProblem';
import { ExposureSlider } from './ExposureSlider';
import { type FrameHandlers, LivePreview } from './LivePreview';
import { StatusLine } from './StatusLine';

interface ViewfinderProps extends FrameHandlers {
  status: ScanStatus;
  /** Beside the close button. */
  header: ReactNode;
  /** Above the status line, in the app's own theme. Everything else is dark. */
  children?: ReactNode;
  /** Added to the auto-light and torch controls. */
  controls?: { leading: ReactNode; center: ReactNode; trailing: ReactNode };
  /** Offered when the camera cannot be used. */
  alternative?: ButtonProps;
  onClose(): void;
}

/** Fills its parent with the camera, its status line and light controls, or with the reason that it cannot run. */
export function Viewfinder(props: ViewfinderProps): ReactElement {
  const { status, header, children, controls, alternative, onClose, onFrame, onStart } = props;
  const navigation = useStackNavigation();
  const appTheme = useTheme();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const cameraStatus = useCameraStatus();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [{ autoLight }, changeSettings] = useSettings();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);
  const showFailure = useCallback(() => setHasFailed(true), []);
  const showInterruption = useCallback(() => {
    setIsInterrupted(true);
    onStart();
  }, [onStart]);
  const availability =
    cameraStatus?.availability === 'ready' && hasFailed ? 'error' : cameraStatus?.availability;
  const isLive = availability === 'ready';

  // From iOS 26 a rightward swipe anywhere goes back, and competes with the exposure slider. The edge swipe stays.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  return (
    <ThemeProvider value={DARK_THEME}>
      <View style={styles.viewfinder}>
        {isFocused && <StatusBar style="light" />}
        {isLive && (
          <LivePreview
            isActive={isFocused && isInForeground}
            isTorchOn={isTorchOn}
            onFrame={(frame) => {
              setIsInterrupted(false);
              return onFrame(frame);
            }}
            onStart={onStart}
            onInterruption={showInterruption}
            onError={showFailure}
          />
        )}
        <Row style={[styles.header, { paddingTop: insets.top + 4 }]}>
          <IconButton icon="close" background="surfaceMuted" label={t('common.close')} onPress={onClose} />
          {header}
        </Row>
        <View style={styles.body}>
          {availability && !isLive && (
            <CameraProblem
              problem={availability}
              alternative={alternative}
              onRetry={() => setHasFailed(false)}
            />
          )}
          <View style={[styles.messages, !isLive && { paddingBottom: insets.bottom + SPACING.small }]}>
            <ThemeProvider value={appTheme}>{children}</ThemeProvider>
            {isLive && <StatusLine status={isInterrupted ? 'interrupted' : status} />}
          </View>
        </View>
        {isLive && (
          <View style={[styles.controlBar, { paddingBottom: Math.max(insets.bottom, SPACING.small) }]}>
            {!autoLight && (
              <View style={styles.slider}>
                <ExposureSlider />
              </View>
            )}
            <View style={styles.controls}>
              {controls?.leading}
              <CameraControl
                icon="sunny"
                label={t('scan.reading.autoLight')}
                isOn={autoLight}
                onPress={() => changeSettings({ autoLight: !autoLight })}
              />
              {controls?.center}
              <CameraControl
                icon="flashlight"
                label={t('scan.torch')}
                isOn={isTorchOn}
                isDisabled={!cameraStatus?.hasTorch}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
              {controls?.trailing}
            </View>
          </View>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: DARK_COLORS.background },
  header: {
    paddingHorizontal: SPACING.medium,
    paddingBottom: SPACING.small,
    backgroundColor: DARK_COLORS.scrim,
  },
  body: { flex: 1, justifyContent: 'flex-end' },
  messages: {
    flexShrink: 1,
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium,
    paddingBottom: SPACING.small,
  },
  controlBar: {
    paddingHorizontal: 4,
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
    backgroundColor: DARK_COLORS.background,
  },
  slider: { marginBottom: -SPACING.small, paddingTop: 4, paddingHorizontal: SPACING.small },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingTop: SPACING.medium,
  },
});
