<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#161616</color>
    <color name="icon_background">#121212</color>
    <color name="window_background">#F3F3F3</color>
</resources>
