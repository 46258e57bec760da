<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="screen">#F1F3F5</color>
    <color name="accent_text">#1344FF</color>
    <color name="accent_fill">#1344FF</color>
    <color name="on_accent">#FFFFFF</color>
    <color name="on_accent_divider">#40FFFFFF</color>
    <color name="logo_background">#1344FF</color>
</resources>
