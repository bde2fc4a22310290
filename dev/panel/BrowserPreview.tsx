import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { App } from '../../src/App';
import type { Services } from '../../src/services/services';
import type { PreviewControls } from '../browser/createBrowserServices';
import { DevPanel } from './DevPanel';

const PHONE_SIZE = { width: 390, height: 844 };
/** Wider than any phone in landscape or tablet in portrait. */
const MIN_DESKTOP_WIDTH = 1100;

/** On a desktop window, the app in a phone frame beside the dev panel; otherwise the app alone. */
export function BrowserPreview({
  services,
  controls,
}: {
  services: Services;
  controls: PreviewControls;
}) {
  const { width, height } = useWindowDimensions();
  const [launchCount, setLaunchCount] = useState(0);
  const [isLandscape, setIsLandscape] = useState(false);
  const isDesktop = width >= MIN_DESKTOP_WIDTH;
  const frameSize = isLandscape
    ? { width: PHONE_SIZE.height, height: PHONE_SIZE.width }
    : { width: PHONE_SIZE.width, height: Math.min(PHONE_SIZE.height, height - 24) };
  return (
    <View style={[styles.fill, isDesktop && styles.desktop]}>
      <View style={isDesktop ? [styles.frame, frameSize] : styles.fill}>
        <App key={launchCount} services={services} />
      </View>
      {isDesktop && (
        <DevPanel
          services={services}
          controls={controls}
          onRestart={() => setLaunchCount((count) => count + 1)}
          onRotate={setIsLandscape}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desktop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    backgroundColor: '#334155',
  },
  frame: { borderRadius: 32, overflow: 'hidden' },
});
