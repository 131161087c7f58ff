<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/icon/icon.svg, scaled to the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.66" android:scaleY="0.66">
        <path android:fillColor="#D8392B" android:pathData="M26,49a23,23 0 0,1 46,0a23,23 0 0,1 -46,0Z" />
        <path android:fillColor="#F2A33A" android:pathData="M49,26a23,23 0 0,1 0,46Z" />
        <path
            android:pathData="M24,49a25,25 0 0,1 50,0a25,25 0 0,1 -50,0Z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="7" />
        <path
            android:pathData="M69,69L82,82"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="9" />
    </group>
</vector>
