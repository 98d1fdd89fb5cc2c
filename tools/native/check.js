/** Runs every step of the two native builds that needs neither Xcode nor the Android SDK, and checks the results. */
import './checks/ios.js';
import './checks/android.js';
import './checks/linking.js';
import './checks/bundles.js';
import './checks/assets.js';
