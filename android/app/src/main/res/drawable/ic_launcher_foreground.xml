<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group
        android:translateX="28"
        android:translateY="26">
        <path
            android:fillColor="@color/on_accent"
            android:fillType="evenOdd"
            android:pathData="@string/logo_door_path" />
    </group>
</vector>
