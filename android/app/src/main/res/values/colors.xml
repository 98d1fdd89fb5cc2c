<resources>
  <color name="ground">#F6F8FB</color>
  <color name="accent">#16213E</color>
  <color name="icon_ground">#16213E</color>
</resources>
