import { type ConfigPlugin, CodeGenerator, withAppDelegate } from 'expo/config-plugins';

// A scene that connects later takes over this host. In a debug build the launcher picks the bundle.
const START_HOST = `#if !DEBUG
    DispatchQueue.main.async {
      guard application.connectedScenes.isEmpty else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif`;

/**
 * Expo starts JavaScript when a scene connects, and iOS may connect none when it launches a closed
 * app for a geofence. The crossing would then wait in memory, and be lost with the process.
 */
const withStartWithoutScene: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      src: delegate.modResults.contents,
      newSrc: START_HOST,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'roomtide-start-without-scene',
      comment: '//',
    }).contents;
    return delegate;
  });

export default withStartWithoutScene;
