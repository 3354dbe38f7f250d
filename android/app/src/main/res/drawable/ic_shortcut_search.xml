<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/icon_primary_muted"
        android:pathData="M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0z" />
    <path
        android:pathData="M15,22.5a7.5,7.5 0,1 0,15 0a7.5,7.5 0,1 0,-15 0M28,28l5,5"
        android:strokeColor="@color/icon_primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.25" />
</vector>
