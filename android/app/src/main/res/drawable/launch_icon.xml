<?xml version="1.0" encoding="utf-8"?>
<!-- From API 31 the system draws this at 288 dp and masks it to a 192 dp circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:translateX="100"
        android:translateY="100">
        <path
            android:fillColor="@color/logo_background"
            android:pathData="@string/logo_background_path" />
        <path
            android:fillColor="@color/on_accent"
            android:fillType="evenOdd"
            android:pathData="@string/logo_door_path" />
    </group>
</vector>
