<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Doorby.Launch">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_icon</item>
        <item name="android:windowSplashScreenBackground">@color/screen</item>
    </style>
</resources>
