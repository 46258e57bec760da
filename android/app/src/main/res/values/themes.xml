<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Doorby" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent_text</item>
        <item name="colorPrimary">@color/accent_fill</item>
        <item name="android:windowBackground">@color/screen</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <!-- The default drawable adds an underline and padding to every TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Doorby.Launch">
        <item name="android:statusBarColor">@color/screen</item>
        <item name="android:windowBackground">@drawable/launch_background</item>
    </style>
</resources>
