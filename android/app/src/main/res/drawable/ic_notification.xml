<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:pivotX="48" android:pivotY="48" android:scaleX="1.15" android:scaleY="1.15">
        <path
            android:pathData="M25,17V79M15,27H35M25,28C31,41 44,48 64,47M50,60L65,48L80,60V78H50Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="7" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M58,47a7,7 0 1,0 14,0a7,7 0 1,0 -14,0Z" />
    </group>
</vector>
