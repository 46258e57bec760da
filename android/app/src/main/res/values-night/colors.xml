<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="screen">#0D0F14</color>
    <color name="accent_text">#93AAFF</color>
    <color name="accent_fill">#2F58FF</color>
</resources>
