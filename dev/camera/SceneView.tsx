import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Image, type LayoutRectangle, StyleSheet, View } from 'react-native';

import type { CameraFrame, CameraViewProps } from '@/types/camera';
import type { GrayFrame } from '@/types/reader';

import type { Scene } from './renderScene';

const FRAME_INTERVAL_MS = 100;
/** The frames of bare desk before each new sheet, as while a teacher swaps sheets. */
const SWAP_FRAME_COUNT = 4;

interface SceneViewProps extends Pick<CameraViewProps, 'isActive' | 'onFrame'> {
  scene: Scene;
  desk: Scene;
}

/** Maps points as resizeMode `cover` does. */
function createCameraFrame(frame: GrayFrame, layout: LayoutRectangle | null): CameraFrame {
  return {
    ...frame,
    mapToView(framePoints) {
      if (!layout) return null;
      const scale = Math.max(layout.width / frame.width, layout.height / frame.height);
      return framePoints.map(({ x, y }) => ({
        x: layout.width / 2 + (x - frame.width / 2) * scale,
        y: layout.height / 2 + (y - frame.height / 2) * scale,
      }));
    },
  };
}

/** Shows scene, and delivers it as camera frames. */
export function SceneView({ scene, desk, isActive, onFrame }: SceneViewProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const [placedScene, setPlacedScene] = useState(scene);
  const visibleScene = placedScene === scene ? scene : desk;
  const deliverFrame = useEffectEvent(() => onFrame(createCameraFrame(visibleScene.frame, layout)));

  useEffect(() => {
    if (!isActive) return undefined;
    let frameCount = 0;
    const timer = setInterval(() => {
      deliverFrame();
      frameCount += 1;
      if (frameCount === SWAP_FRAME_COUNT) setPlacedScene(scene);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, scene]);

  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      <Image source={{ uri: visibleScene.previewUri }} resizeMode="cover" style={styles.preview} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', height: '100%' },
});
