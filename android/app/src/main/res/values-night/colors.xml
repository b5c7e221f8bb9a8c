<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="window_background">#0F141B</color>
    <color name="accent">#8CC4D4</color>
</resources>
