<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#808080</color>
    <color name="icon_background">#121212</color>
</resources>
