<resources>
  <color name="ground">#0E1322</color>
  <color name="accent">#FFE14D</color>
</resources>
