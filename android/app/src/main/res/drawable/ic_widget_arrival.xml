<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="11dp"
    android:height="14dp"
    android:viewportWidth="22"
    android:viewportHeight="28">
    <path
        android:fillColor="@color/on_accent"
        android:fillType="evenOdd"
        android:pathData="M0.5 11a10.5 10.5 0 0 1 21 0c0 6 -6 12.5 -10.5 17C6.5 23.5 0.5 17 0.5 11z M7 11a4 4 0 1 0 8 0a4 4 0 1 0 -8 0z" />
</vector>
