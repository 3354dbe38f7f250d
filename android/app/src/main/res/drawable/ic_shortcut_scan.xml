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
        android:pathData="M15,20v-2a3,3 0,0 1,3 -3h2M28,15h2a3,3 0,0 1,3 3v2M33,28v2a3,3 0,0 1,-3 3h-2M20,33h-2a3,3 0,0 1,-3 -3v-2M19,24h10"
        android:strokeColor="@color/icon_primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.25" />
</vector>
