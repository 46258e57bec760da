<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="11dp"
    android:height="14dp"
    android:viewportWidth="44"
    android:viewportHeight="56">
    <group
        android:translateX="-22"
        android:translateY="-17.5">
        <path
            android:fillColor="@color/on_accent"
            android:fillType="evenOdd"
            android:pathData="@string/logo_door_path" />
    </group>
</vector>
