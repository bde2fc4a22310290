import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createBrowserServices } from './browser/createBrowserServices';
import { ignoreSvgPropWarnings } from './browser/ignoreSvgPropWarnings';
import { BrowserPreview } from './panel/BrowserPreview';

function createRoot() {
  if (Platform.OS === 'web') {
    ignoreSvgPropWarnings();
    const { services, controls } = createBrowserServices();
    return function BrowserRoot() {
      return <BrowserPreview services={services} controls={controls} />;
    };
  }
  const services = createDeviceServices();
  return function DeviceRoot() {
    return <App services={services} />;
  };
}

registerRootComponent(createRoot());
