const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * react-native-android-widget hands the launcher a picture of the widget, through a provider that
 * any app could read. This leaves it to the launcher that came with the phone.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const $ = {
      'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      'android:readPermission': 'android.permission.BIND_APPWIDGET',
    };
    Object.assign(application, { provider: [{ $ }] });
    return mod;
  });
