<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="62"
    android:viewportHeight="62">
    <group
        android:translateX="-13"
        android:translateY="-14.5">
        <path
            android:fillColor="@color/on_accent"
            android:fillType="evenOdd"
            android:pathData="@string/logo_door_path" />
    </group>
</vector>
