<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Continues the launch screen until the first React Native frame. -->
        <item name="android:windowBackground">@color/icon_background</item>
        <!-- The cursor and selection handles. Mid-grey is visible in both themes. -->
        <item name="colorAccent">@color/accent</item>
        <!-- TextField draws its own background and padding. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/icon_background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
    </style>
</resources>
