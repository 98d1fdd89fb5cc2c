<resources>
  <!-- From Android 12 the system draws the launch screen itself, from the launcher icon. -->
  <style name="Theme.App.SplashScreen" parent="AppTheme">
    <item name="android:windowSplashScreenBackground">@color/ground</item>
  </style>
</resources>
