<?xml version="1.0" encoding="utf-8"?>
<!-- ic_launcher_foreground in one color, with half of the lens filled. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.66" android:scaleY="0.66">
        <path android:fillColor="#FFFFFF" android:pathData="M49,32a17,17 0 0,0 0,34Z" />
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
