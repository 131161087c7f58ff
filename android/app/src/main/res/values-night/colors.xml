<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#F4F4F4</color>
    <color name="window_background">#121212</color>
</resources>
