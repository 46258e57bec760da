<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="WidgetContainer" parent="">
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:orientation">vertical</item>
    </style>

    <!-- RemoteViews cannot load an app's fonts, so the widget uses the system typeface. -->
    <style name="WidgetText" parent="">
        <item name="android:ellipsize">end</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/on_accent</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="WidgetText.Title">
        <item name="android:textSize">16sp</item>
    </style>

    <style name="WidgetText.StartTime">
        <item name="android:fontFamily">sans-serif</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:letterSpacing">-0.02</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Footer">
        <item name="android:drawablePadding">6dp</item>
        <item name="android:gravity">center_vertical</item>
    </style>
</resources>
