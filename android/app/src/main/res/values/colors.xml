<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="window_background">#EEF1F6</color>
    <color name="accent">#2F6479</color>
    <color name="icon_background">#29313E</color>
</resources>
