<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="88dp"
    android:height="88dp"
    android:viewportWidth="88"
    android:viewportHeight="88">
    <path
        android:fillColor="@color/logo_background"
        android:pathData="@string/logo_background_path" />
    <path
        android:fillColor="@color/on_accent"
        android:fillType="evenOdd"
        android:pathData="@string/logo_door_path" />
</vector>
