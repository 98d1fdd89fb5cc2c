<resources>
  <string name="app_name" translatable="false">PDF to Podcast</string>
</resources>
