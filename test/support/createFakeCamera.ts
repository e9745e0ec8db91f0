import { useEffect } from 'react';

/** A camera for screen tests. viewProps holds the mounted view's props, and requestPermission grants. */
export function createFakeCamera(availability = 'ready') {
  const listeners = new Set();
  const camera = {
    viewProps: null,
    subscribe(listener) {
      listeners.add(listener);
      listener({ availability, hasTorch: true });
      return () => listeners.delete(listener);
    },
    async requestPermission() {
      availability = 'ready';
      listeners.forEach((listener) => listener({ availability, hasTorch: true }));
    },
    View: FakeCameraView,
  };

  function FakeCameraView(props) {
    useEffect(() => {
      camera.viewProps = props;
      return () => {
        camera.viewProps = null;
      };
    });
    return null;
  }

  return camera;
}
